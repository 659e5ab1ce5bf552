import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import type {FrameProps} from '../../components/ScreenFrame';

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
