import type {ReactElement} from 'react';
import {create} from 'zustand';
import {ConfirmDialog, type Question} from './ConfirmDialog';
import {frontmost} from './frontmost';

interface Asking {
  open?: {question: Question; resolve: (agreed: boolean) => void};
}

const useAsking = create<Asking>(() => ({}));
// iOS shows a modal only from inside the one that is already open.
const useIsFrontHost = frontmost();

function answer(agreed: boolean): void {
  useAsking.getState().open?.resolve(agreed);
  useAsking.setState({open: undefined});
}

/** Asks a question, and resolves to whether the person agreed. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise(resolve =>
    useAsking.setState({open: {question, resolve}}),
  );
}

/** Mount once at the app's root, and once inside any `Modal`. */
export function ConfirmHost(): ReactElement | null {
  const inFront = useIsFrontHost();
  const {open} = useAsking();

  return open && inFront ? (
    <ConfirmDialog {...open.question} onAnswer={answer} />
  ) : null;
}
