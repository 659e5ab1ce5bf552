import {useEffect, useRef, type ReactElement, type SyntheticEvent} from 'react';
import {StyleSheet} from 'react-native';
import {unstable_createElement as createElement} from 'react-native-web';
import type {DateTimeInputProps} from './DateTimeInput';

/** The browser calls a half-filled input empty. This value fails every rule. */
const UNFINISHED = 'unfinished';

export function DateTimeInput({
  mode,
  value,
  onChange,
  label,
  style,
  ...rest
}: DateTimeInputProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  // React sees no change from half filled to empty.
  useEffect(() => {
    if (value === '' && input.current) input.current.value = '';
  }, [value]);
  const report = ({currentTarget}: SyntheticEvent<HTMLInputElement>): void => {
    const entered = currentTarget.validity.badInput
      ? UNFINISHED
      : currentTarget.value;
    if (entered !== value) onChange(entered);
  };

  return createElement('input', {
    ...rest,
    ref: input,
    type: mode,
    value: value === UNFINISHED ? '' : value,
    'aria-label': label,
    onChange: report,
    // The first and the last part of a date come and go with no change event.
    onKeyUp: report,
    onBlur: report,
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
