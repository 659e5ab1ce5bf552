import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../utils/colors';
import {space} from '../../utils/sizes';
import {Text} from '../basics/Text';
import {Touchable} from './Touchable';

interface Props extends Omit<ComponentProps<typeof Touchable>, 'style'> {
  label: string;
  detail?: string;
  color: ColorName;
  /** The drawing of the state, at the end of the row. */
  children: ReactNode;
}

/** A row that is one control as a whole. */
export function LabelledRow({
  label,
  detail,
  color,
  children,
  ...control
}: Props): ReactElement {
  return (
    <Touchable {...control} style={styles.row}>
      <View style={styles.words}>
        <Text variant="label" color={color}>
          {label}
        </Text>
        {!!detail && <Text variant="caption">{detail}</Text>}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.edge,
  },
  words: {flex: 1},
});
