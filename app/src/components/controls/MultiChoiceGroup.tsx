import type {ReactElement} from 'react';
import useLatestCallback from 'use-latest-callback';
import {Stack} from '../basics/Stack';
import {Chip} from './Chip';
import type {Choice} from './ChoiceGroup';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => unknown;
}

export function MultiChoiceGroup<Value extends string | number>({
  label,
  options,
  values,
  onChange,
}: Props<Value>): ReactElement {
  const toggle = useLatestCallback((value: Value) =>
    onChange(
      values.includes(value)
        ? values.filter(other => other !== value)
        : [...values, value],
    ),
  );

  return (
    <Stack row gap="sm" role="group" aria-label={label}>
      {options.map(option => (
        <Chip
          key={option.value}
          {...option}
          selected={values.includes(option.value)}
          onPress={toggle}
        />
      ))}
    </Stack>
  );
}
