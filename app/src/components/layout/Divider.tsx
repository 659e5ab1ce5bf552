import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../utils/colors';

export const Divider = memo(function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.line} />;
});

const useStyles = themedStyles(colors => ({
  line: {height: 1, backgroundColor: colors.page},
}));
