import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {useColors} from '../../utils/colors';

interface Props {
  value: string;
  label: string;
  size?: number;
}

export function QrCode({value, label, size = 220}: Props): ReactElement {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <QRCode value={value} size={size} color={colors.text} quietZone={12} />
    </View>
  );
}

const styles = StyleSheet.create({code: {alignSelf: 'center'}});
