import {useField} from 'formik';

export interface FieldProps {
  /** The key in the form's values. */
  name: string;
  label: string;
  hint?: string;
}

interface FormField<Value> {
  value: Value;
  error: string | undefined;
  setValue: (value: Value) => void;
  touch: () => void;
}

/** A field of the surrounding Formik form. Its error waits until it is touched. */
export function useFormField<Value>(name: string): FormField<Value> {
  const [{value}, {touched, error}, helpers] = useField<Value>(name);

  return {
    value,
    error: touched && typeof error === 'string' ? error : undefined,
    setValue: next => void helpers.setValue(next),
    // Validating again here would wipe an error that the server gave.
    touch: () => void helpers.setTouched(true, false),
  };
}
