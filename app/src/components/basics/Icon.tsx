import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo, type ReactElement} from 'react';
import {useColors, type ColorName} from '../../utils/colors';

/** Write names out whole: the browser's font holds only those in the source. */
export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: screen readers skip it. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  color = 'muted',
}: Props): ReactElement {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
});
