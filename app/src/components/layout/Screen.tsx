import type {ReactElement, ReactNode} from 'react';
import {KeyboardScrollView} from '../../device/keyboard';
import {Stack} from '../basics/Stack';
import {ScreenFrame, type FrameProps} from './ScreenFrame';

interface Props extends FrameProps {
  children: ReactNode;
}

/** A scrolling screen of cards that keeps the focused field above the keyboard. */
export function Screen({children, ...frame}: Props): ReactElement {
  return (
    <ScreenFrame {...frame}>
      {scrolling => (
        <KeyboardScrollView {...scrolling}>
          <Stack>{children}</Stack>
        </KeyboardScrollView>
      )}
    </ScreenFrame>
  );
}
