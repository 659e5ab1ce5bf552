import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {tints, useColors, type Tint} from '../../utils/colors';
import {radius, space} from '../../utils/sizes';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface Props {
  label: string;
  tint?: Tint;
  icon?: IconName;
}

export const Badge = memo(function Badge({
  label,
  tint = 'info',
  icon,
}: Props): ReactElement {
  const colors = useColors();
  const {ink, ground} = tints[tint];

  // The outer row stops a column from stretching the pill.
  return (
    <View style={styles.fit}>
      <View style={[styles.badge, {backgroundColor: colors[ground]}]}>
        {icon && <Icon name={icon} size={14} color={ink} />}
        <Text variant="tag" color={ink}>
          {label}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fit: {flexDirection: 'row', maxWidth: '100%'},
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.tile,
  },
});
