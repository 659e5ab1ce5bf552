import {showToast} from '../components/overlays/toast';
import {crashReports} from '../device/crashReports';
import {withRereads} from '../services/request';
import {codeOf, codeText, type FailureCode} from '../utils/apiError';

export interface WriteOptions<Input, Result> {
  onSuccess?: (result: Result, input: Input) => unknown;
  /** Takes the place of the toast for these codes. */
  onRefusal?: Partial<Record<FailureCode, (input: Input) => unknown>>;
}

/** What follows a button's write. It ends when the screens show the change, and a failure is shown as a toast. */
export async function writeOutcome<Input, Result>(
  write: Promise<Result>,
  input: Input,
  {onSuccess, onRefusal}: WriteOptions<Input, Result> = {},
): Promise<Result> {
  try {
    const {result, shown} = await withRereads(write);
    await Promise.all([onSuccess?.(result, input), shown]);
    return result;
  } catch (error) {
    const code = codeOf(error);
    if (code === 'unexpected') crashReports.report(error);
    const handle = onRefusal?.[code];
    if (handle) handle(input);
    else showToast(codeText(code), {kind: 'error'});
    throw error;
  }
}

/** `useWrite` without its state, which redraws the caller twice. Never rejects. */
export async function followWrite<Result>(
  write: Promise<Result>,
  options?: WriteOptions<void, Result>,
): Promise<void> {
  await Promise.allSettled([writeOutcome(write, undefined, options)]);
}
