import type {ReactElement} from 'react';
import {Icon} from '../basics/Icon';
import {LabelledRow} from './LabelledRow';

interface Props {
  label: string;
  detail?: string;
  selected: boolean;
  onPress: () => unknown;
}

/** One of several choices that are too long for chips. */
export function OptionRow({
  label,
  detail,
  selected,
  onPress,
}: Props): ReactElement {
  return (
    <LabelledRow
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      label={label}
      detail={detail}
      color={selected ? 'action' : 'text'}>
      <Icon
        name={selected ? 'check-circle' : 'circle-outline'}
        color={selected ? 'action' : 'outline'}
      />
    </LabelledRow>
  );
}
