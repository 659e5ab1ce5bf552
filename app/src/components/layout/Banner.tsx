import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {tints, useColors, type Tint} from '../../utils/colors';
import {radius, space, TOUCH_TARGET} from '../../utils/sizes';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {useIsCramped} from '../basics/useIsCramped';
import {Touchable} from '../controls/Touchable';

const ICONS: Record<Tint, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface Props {
  message: string;
  title?: string;
  tint?: Tint;
  icon?: IconName;
  action?: {label: string; onPress: () => unknown};
}

export function Banner({
  message,
  title,
  tint = 'info',
  icon = ICONS[tint],
  action,
}: Props): ReactElement {
  const colors = useColors();
  const {ink, ground} = tints[tint];
  const cramped = useIsCramped();

  return (
    <View
      style={[
        styles.banner,
        cramped && styles.stacked,
        {backgroundColor: colors[ground]},
      ]}>
      {!cramped && <Icon name={icon} size={20} color={ink} />}
      <View
        accessible
        role={tint === 'danger' ? 'alert' : 'status'}
        style={[styles.words, !cramped && styles.fill]}>
        {!!title && (
          <Text variant="label" color={ink}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'caption' : 'body'} color="text">
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          onPress={action.onPress}
          style={[styles.action, !cramped && styles.beside]}>
          <Text variant="label" color={ink} centered style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    borderRadius: radius.panel,
  },
  stacked: {flexDirection: 'column', alignItems: 'flex-start', gap: 0},
  fill: {flex: 1},
  words: {maxWidth: '100%', paddingVertical: space.edge},
  action: {justifyContent: 'center', maxWidth: '100%'},
  beside: {maxWidth: '40%'},
  link: {textDecorationLine: 'underline'},
});
