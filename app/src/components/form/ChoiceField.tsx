import type {ReactElement} from 'react';
import {type Choice, ChoiceGroup} from '../controls/ChoiceGroup';
import {FieldFrame} from './FieldFrame';
import {type FieldProps, useFormField} from './useFormField';

interface Props<Value> extends FieldProps {
  options: readonly Choice<Value>[];
}

export function ChoiceField<Value extends string | number>({
  name,
  label,
  hint,
  options,
}: Props<Value>): ReactElement {
  const {value, error, setValue} = useFormField<Value>(name);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ChoiceGroup
        label={label}
        options={options}
        value={value}
        onChange={setValue}
      />
    </FieldFrame>
  );
}
