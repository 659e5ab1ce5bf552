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

let isAsking = true;

/** For leaving a form whose subject is gone, so that there is nothing left to save it to. */
export function leaveWithoutAsking(leave: () => void): void {
  isAsking = false;
  try {
    leave();
  } finally {
    isAsking = true;
  }
}

/** While `unsaved`, leaving the screen asks first: by Back, a swipe or Android's button. */
export function useAskBeforeLeaving(
  unsaved: boolean,
  words?: Partial<Question>,
): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({data}) => {
    if (!isAsking) return navigation.dispatch(data.action);
    void confirmDiscard(words).then(
      agreed => agreed && navigation.dispatch(data.action),
    );
  });
}
