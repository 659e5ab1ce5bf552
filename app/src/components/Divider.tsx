import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../utils/colors';

export const Divider = memo(function Divider(): ReactElement {
  return <View style={styles.line} />;
});

const styles = StyleSheet.create({
  line: {height: 1, backgroundColor: colors.page},
});
