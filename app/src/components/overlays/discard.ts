import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {commonText} from '../../utils/commonText';
import {confirm} from './confirm';
import type {Question} from './ConfirmDialog';

/** Resolves to whether what was entered may be lost. */
export function confirmDiscard(words?: Partial<Question>): Promise<boolean> {
  const t = commonText();
  return confirm({
    title: t('discard.question'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.keep'),
    destructive: true,
    ...words,
  });
}

/** While `unsaved`, leaving the screen asks first: by Back, a swipe or Android's button. */
export function useAskBeforeLeaving(
  unsaved: boolean,
  words?: Partial<Question>,
): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({data}) => {
    void confirmDiscard(words).then(
      agreed => agreed && navigation.dispatch(data.action),
    );
  });
}
