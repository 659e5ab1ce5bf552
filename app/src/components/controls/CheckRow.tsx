import type {ReactElement} from 'react';
import {Icon} from '../basics/Icon';
import {LabelledRow} from './LabelledRow';

interface Props {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
}

export function CheckRow({
  label,
  detail,
  checked,
  onChange,
}: Props): ReactElement {
  return (
    <LabelledRow
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      label={label}
      detail={detail}
      color="text">
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={checked ? 'action' : 'outline'}
      />
    </LabelledRow>
  );
}
