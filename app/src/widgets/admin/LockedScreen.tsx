import type {ReactElement} from 'react';
import {Card} from '../../components/layout/Card';
import {EmptyState} from '../../components/layout/EmptyState';
import {Screen} from '../../components/layout/Screen';
import type {FrameProps} from '../../components/layout/ScreenFrame';

interface Props {
  frame: FrameProps;
  title: string;
  message?: string;
}

/** Stands in for a screen that is not, or no longer, this person's to see. */
export function LockedScreen({frame, ...words}: Props): ReactElement {
  return (
    <Screen {...frame}>
      <Card>
        <EmptyState icon="lock-outline" {...words} />
      </Card>
    </Screen>
  );
}
