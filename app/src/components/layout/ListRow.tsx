import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFontScale} from '../../device/fontScale';
import type {ColorName} from '../../utils/colors';
import {space, TOUCH_TARGET} from '../../utils/sizes';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {useIsCramped} from '../basics/useIsCramped';
import {Touchable} from '../controls/Touchable';

/** With less room than this for the words, `trailing` moves to its own line. */
const LEAST_WIDTH = 160;

interface Props {
  title: string;
  /** Text, which may hold nested `Text` for emphasis. */
  subtitle?: ReactNode;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Outside the pressable part, so it may hold buttons. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
}: Props): ReactElement {
  const fontScale = useFontScale();
  const cramped = useIsCramped();
  const mainStyle = [styles.main, {flexBasis: LEAST_WIDTH * fontScale}];
  const content = (
    <>
      {!cramped && leading}
      <View style={styles.words}>
        {cramped && !!leading && <View style={styles.above}>{leading}</View>}
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {!!subtitle && <Text variant="caption">{subtitle}</Text>}
      </View>
      {onPress && !trailing && <Icon name="chevron-right" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={mainStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={mainStyle}>
          {content}
        </View>
      )}
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
  },
  words: {flex: 1},
  above: {flexDirection: 'row', marginBottom: space.xs},
  trailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    maxWidth: '100%',
  },
});
