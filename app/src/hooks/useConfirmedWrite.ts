import {confirm} from '../components/overlays/confirm';
import type {Question} from '../components/overlays/ConfirmDialog';
import {useWrite} from './useWrite';
import type {WriteOptions} from './writeOutcome';

export interface ConfirmedWrite<Input> {
  ask: (input: Input) => Promise<void>;
  isPending: boolean;
}

/** A `useWrite` that waits for the person to agree. The question is destructive unless it says otherwise. */
export function useConfirmedWrite<Result, Input = void>(
  write: (input: Input) => Promise<Result>,
  {
    question,
    ...options
  }: WriteOptions<Input, Result> & {
    question: Question | ((input: Input) => Question);
  },
): ConfirmedWrite<Input> {
  const {mutate, isPending} = useWrite(write, options);

  return {
    isPending,
    async ask(input) {
      const words = typeof question === 'function' ? question(input) : question;
      if (await confirm({destructive: true, ...words})) mutate(input);
    },
  };
}
