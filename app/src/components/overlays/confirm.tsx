import type {ReactElement} from 'react';
import {create} from 'zustand';
import {ConfirmDialog, type Question} from './ConfirmDialog';
import {frontmost} from './frontmost';

interface Asking {
  open?: {question: Question; resolve: (agreed: boolean) => void};
}

const useAsking = create<Asking>(() => ({}));
// Each layer has a host, and only the frontmost draws the question, so that no layer covers it.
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

/** Mounted at the app's root, and in each layer from which a question can be asked. */
export function ConfirmHost(): ReactElement | null {
  const inFront = useIsFrontHost();
  const {open} = useAsking();

  return open && inFront ? (
    <ConfirmDialog {...open.question} onAnswer={answer} />
  ) : null;
}
