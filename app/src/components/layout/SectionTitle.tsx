import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../utils/sizes';
import {Text} from '../basics/Text';
import {useIsCramped} from '../basics/useIsCramped';

interface Props {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export const SectionTitle = memo(function SectionTitle({
  title,
  subtitle,
  action,
}: Props): ReactElement {
  const cramped = useIsCramped();

  return (
    <View style={[styles.row, cramped && styles.wrapping]}>
      <View style={cramped ? styles.wholeWords : styles.words}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {!!subtitle && <Text variant="caption">{subtitle}</Text>}
      </View>
      {!!action && (
        <View style={cramped ? styles.wholeAction : styles.action}>
          {action}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  wrapping: {flexWrap: 'wrap'},
  wholeWords: {flexGrow: 1, flexShrink: 1},
  wholeAction: {maxWidth: '100%'},
  words: {flex: 1},
  action: {maxWidth: '55%'},
});
