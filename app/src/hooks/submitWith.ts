import type {FormikErrors, FormikHelpers} from 'formik';
import {crashReports} from '../device/crashReports';
import {reread, type Stale} from '../services/reread';
import {ApiError, codeOf, codeText, type FailureCode} from '../utils/apiError';

interface Options<Values, Result> {
  /** Read again before `onSuccess`. */
  stale?: readonly Stale[];
  /** The form's field for an error code, or for a server field of another name. */
  fieldOf?: Partial<Record<FailureCode | (string & {}), keyof Values & string>>;
  onSuccess?: (result: Result, form: FormikHelpers<Values>) => unknown;
  /** Takes the place of the message for these codes. */
  onRefusal?: Partial<Record<FailureCode, () => unknown>>;
}

/**
 * Formik's `onSubmit`. A failure goes to its field, or else to `FormError`,
 * and what was typed stays.
 */
export function submitWith<Values extends object, Result>(
  write: (values: Values) => Promise<Result>,
  {
    stale = [],
    fieldOf = {},
    onSuccess,
    onRefusal,
  }: Options<Values, Result> = {},
): (values: Values, form: FormikHelpers<Values>) => Promise<void> {
  return async (values, form) => {
    form.setStatus(undefined);
    try {
      const result = await write(values);
      await reread(stale);
      await onSuccess?.(result, form);
    } catch (error) {
      const code = codeOf(error);
      if (code === 'unexpected') crashReports.report(error);
      const handle = onRefusal?.[code];
      if (handle) return void handle();

      const named = Object.entries(
        error instanceof ApiError ? error.fields : {},
      );
      const problems: [string, string][] =
        named.length > 0 ? named : [[code, codeText(code)]];
      const errors: Record<string, string> = {};
      for (const [path, message] of problems) {
        const name = path.replace(/\..*/, '');
        const field = fieldOf[name] ?? name;
        if (field in values) errors[field] = message;
        else form.setStatus(message);
      }
      form.setErrors(errors as FormikErrors<Values>);
    }
  };
}
