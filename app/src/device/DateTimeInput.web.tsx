import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {unstable_createElement as createElement} from 'react-native-web';
import type {DateTimeInputProps} from './DateTimeInput';

export function DateTimeInput({
  mode,
  onChange,
  label,
  style,
  ...rest
}: DateTimeInputProps): ReactElement {
  return createElement('input', {
    ...rest,
    type: mode,
    'aria-label': label,
    onChange: event => onChange(event.target.value),
    style: [styles.input, style],
  });
}

const styles = StyleSheet.create({
  input: {
    minHeight: 44,
    minWidth: 0,
    boxSizing: 'border-box',
    borderWidth: 0,
    borderStyle: 'solid',
    backgroundColor: 'transparent',
  },
});
