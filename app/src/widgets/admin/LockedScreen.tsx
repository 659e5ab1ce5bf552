import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/layout/Card';
import {EmptyState} from '../../components/layout/EmptyState';
import {Screen} from '../../components/layout/Screen';
import type {FrameProps} from '../../components/layout/ScreenFrame';

interface Props {
  frame: FrameProps;
  title?: string;
  message?: string;
}

/** Stands in for a screen that is not, or no longer, this person's to see. */
export function LockedScreen({frame, ...words}: Props): ReactElement {
  const {t} = useTranslation('common');
  return (
    <Screen {...frame}>
      <Card>
        <EmptyState icon="lock-outline" title={t('notYours')} {...words} />
      </Card>
    </Screen>
  );
}
