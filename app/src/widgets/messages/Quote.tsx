import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {themedStyles} from '../../utils/colors';
import {radius, space} from '../../utils/sizes';

interface Props {
  text: string;
  lines?: number;
}

/** The other half of a request and its answer. */
export function Quote({text, lines}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <Text color="muted" numberOfLines={lines}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  quote: {
    padding: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
}));
