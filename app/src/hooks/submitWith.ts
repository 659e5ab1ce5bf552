import type {FormikErrors, FormikHelpers} from 'formik';
import {crashReports} from '../device/crashReports';
import {withRereads} from '../services/request';
import {
  ApiError,
  codeOf,
  codeText,
  problemWords,
  type FailureCode,
} from '../utils/apiError';

interface Options<Values, Result> {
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
  {fieldOf = {}, onSuccess, onRefusal}: Options<Values, Result> = {},
): (values: Values, form: FormikHelpers<Values>) => Promise<void> {
  return async (values, form) => {
    form.setStatus(undefined);
    try {
      const {result, shown} = await withRereads(write(values));
      await shown;
      await onSuccess?.(result, form);
    } catch (error) {
      const code = codeOf(error);
      if (code === 'unexpected') crashReports.report(error);
      const handle = onRefusal?.[code];
      if (handle) return void handle();

      const named = Object.entries(
        error instanceof ApiError ? error.problems : {},
      ).map(([path, found]): [string, string] => [path, problemWords(found)]);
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
