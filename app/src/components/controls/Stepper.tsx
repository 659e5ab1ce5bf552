import type {Bounds} from '@group-fitness/domain/limits';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TOUCH_TARGET} from '../../utils/sizes';
import {announce} from '../basics/announce';
import {Text} from '../basics/Text';
import {IconButton} from './IconButton';

interface Props {
  label: string;
  value: number;
  bounds: Bounds;
  onChange: (value: number) => unknown;
}

export function Stepper({label, value, bounds, onChange}: Props): ReactElement {
  const {t} = useTranslation('common');
  const change = (next: number): void => {
    announce(t('labelled', {label, value: next}));
    onChange(next);
  };

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <IconButton
        filled
        repeatable
        icon="minus"
        label={t('decrease', {label})}
        disabled={value <= bounds.min}
        onPress={() => change(value - 1)}
      />
      <Text variant="title" role="status" centered style={styles.value}>
        {value}
      </Text>
      <IconButton
        filled
        repeatable
        icon="plus"
        label={t('increase', {label})}
        disabled={value >= bounds.max}
        onPress={() => change(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  value: {minWidth: TOUCH_TARGET},
});
