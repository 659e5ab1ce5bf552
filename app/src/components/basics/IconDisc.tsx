import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {tints, useColors, type Tint} from '../../utils/colors';
import {radius} from '../../utils/sizes';
import {Icon, type IconName} from './Icon';

interface Props {
  icon: IconName;
  tint?: Tint;
  size?: number;
}

export function IconDisc({
  icon,
  tint = 'info',
  size = 40,
}: Props): ReactElement {
  const colors = useColors();
  const {ink, ground} = tints[tint];

  return (
    <View
      style={[
        styles.disc,
        {width: size, height: size, backgroundColor: colors[ground]},
      ]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
