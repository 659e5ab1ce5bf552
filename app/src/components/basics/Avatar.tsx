import {initials} from '@group-fitness/domain/text';
import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {themedStyles} from '../../utils/colors';
import {radius} from '../../utils/sizes';
import {Text} from './Text';

interface Props {
  name: string;
  uri?: string | null;
  size?: number;
}

/** The picture covers the initials, which stay if it does not load. */
export function Avatar({name, uri, size = 40}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, {width: size, height: size}]}>
      <Text
        variant="label"
        color="action"
        allowFontScaling={false}
        style={{fontSize: size * 0.35, lineHeight: size * 0.55}}>
        {initials(name)}
      </Text>
      {!!uri && <Image source={{uri}} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.actionSoft,
  },
}));
