import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {colors} from '../../utils/colors';
import {radius, space} from '../../utils/sizes';

interface Props {
  text: string;
  lines?: number;
}

/** The request that an answer is about. */
export function Quote({text, lines}: Props): ReactElement {
  return (
    <View style={styles.quote}>
      <Text color="muted" numberOfLines={lines}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    padding: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
});
