import type {ReactElement} from 'react';
import {SwitchRow} from '../controls/SwitchRow';
import {type FieldProps, useFormField} from './useFormField';

export function SwitchField({name, label, hint}: FieldProps): ReactElement {
  const {value, setValue} = useFormField<boolean>(name);

  return (
    <SwitchRow label={label} hint={hint} value={value} onChange={setValue} />
  );
}
