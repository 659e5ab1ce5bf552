import type {ReactElement} from 'react';
import useLatestCallback from 'use-latest-callback';
import {Stack} from '../basics/Stack';
import {Chip} from './Chip';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
  disabled?: boolean;
}

export function ChoiceGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
}: Props<Value>): ReactElement {
  const choose = useLatestCallback(onChange);

  return (
    <Stack row gap="sm" role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          {...option}
          selected={option.value === value}
          disabled={disabled}
          onPress={choose}
        />
      ))}
    </Stack>
  );
}
