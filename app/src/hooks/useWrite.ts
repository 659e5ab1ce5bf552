import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {type WriteOptions, writeOutcome} from './writeOutcome';

/** A button's change on the server. A failure is shown as a toast. */
export function useWrite<Result, Input = void>(
  write: (input: Input) => Promise<Result>,
  options?: WriteOptions<Input, Result>,
): UseMutationResult<Result, Error, Input> {
  return useMutation<Result, Error, Input>({
    mutationFn: (input: Input) => writeOutcome(write(input), input, options),
  });
}
