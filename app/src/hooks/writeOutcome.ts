import {showToast} from '../components/toast';
import {crashReports} from '../device/crashReports';
import {reread, type Stale} from '../services/reread';
import {codeOf, codeText, type FailureCode} from '../utils/apiError';

export interface WriteOptions<Input, Result> {
  /** Read again before the write stops being pending, and after a refusal too. */
  stale?: readonly Stale[];
  onSuccess?: (result: Result, input: Input) => unknown;
  /** Takes the place of the toast for these codes. */
  onRefusal?: Partial<Record<FailureCode, (input: Input) => unknown>>;
}

interface Handlers<Input, Result> {
  onSuccess: (result: Result, input: Input) => Promise<void>;
  onError: (error: unknown, input: Input) => void;
}

/** What follows a button's write. A failure is shown as a toast. */
export function writeOutcome<Input, Result>({
  stale = [],
  onSuccess,
  onRefusal,
}: WriteOptions<Input, Result> = {}): Handlers<Input, Result> {
  return {
    async onSuccess(result, input) {
      await Promise.all([onSuccess?.(result, input), reread(stale)]);
    },
    onError(error, input) {
      const code = codeOf(error);
      if (code === 'unexpected') crashReports.report(error);
      if (code !== 'offline') void reread(stale);
      const handle = onRefusal?.[code];
      if (handle) handle(input);
      else showToast(codeText(code), {kind: 'error'});
    },
  };
}

/** `useWrite` without its state, which redraws the caller twice. Never rejects. */
export function followWrite<Result>(
  write: Promise<Result>,
  options?: WriteOptions<void, Result>,
): Promise<void> {
  const {onSuccess, onError} = writeOutcome(options);
  return write.then(result => onSuccess(result)).catch(error => onError(error));
}
