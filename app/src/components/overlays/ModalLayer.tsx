import type {ReactElement, ReactNode} from 'react';
import {Modal, Platform} from 'react-native';
import {frontmost} from './frontmost';

const useIsFrontLayer = frontmost();

export interface ModalLayerProps {
  label: string;
  /** Escape, or Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Lifts its children over the whole app. */
export function ModalLayer({
  label,
  onDismiss,
  children,
}: ModalLayerProps): ReactElement {
  const inFront = useIsFrontLayer();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // In a browser a modal is no dialog, and traps no focus, until it has faded in.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={label}
      aria-hidden={Platform.OS === 'web' && !inFront}
      onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
