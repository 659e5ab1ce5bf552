import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useState, type ReactElement} from 'react';
import {
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import {isSecondTap} from '../utils/doubleTap';
import {uses24HourClock} from './clockFormat';
import {
  displayValue,
  fromPickerDate,
  toPickerDate,
  type PickerMode,
} from './pickerValue';

export interface DateTimeInputProps {
  mode: PickerMode;
  /** YYYY-MM-DD for a date, HH:mm for a time, or empty. */
  value: string;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
  /** Read out by screen readers, not drawn. */
  label: string;
  placeholder?: string;
  /** The box and its text, as for a TextInput. */
  style?: StyleProp<TextStyle>;
}

/** Android opens its dialog; iOS unfolds its picker under the field. */
export function DateTimeInput({
  mode,
  value,
  onChange,
  min,
  max,
  label,
  placeholder,
  style,
}: DateTimeInputProps): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const {color, fontFamily, fontSize, ...box} = StyleSheet.flatten([style]);
  const text = value ? displayValue(mode, value) : placeholder;

  let shown = value || fromPickerDate(mode, new Date());
  if (min && shown < min) {
    shown = min;
  } else if (max && shown > max) {
    shown = max;
  }
  const picker = {
    mode,
    value: toPickerDate(mode, shown),
    minimumDate: min ? toPickerDate(mode, min) : undefined,
    maximumDate: max ? toPickerDate(mode, max) : undefined,
    onValueChange: (_: unknown, date: Date) =>
      onChange(fromPickerDate(mode, date)),
  };

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({...picker, is24Hour: uses24HourClock()});
      return;
    }
    // The wheels report only a move, so what they first show must count.
    if (!value && !unfolded) {
      onChange(shown);
    }
    setUnfolded(!unfolded);
  }

  return (
    <View>
      <Pressable
        role="button"
        accessibilityLabel={label}
        accessibilityValue={{text}}
        onPress={event => isSecondTap(event, label) || open()}
        style={({pressed}) => [styles.box, box, pressed && styles.pressed]}>
        <Text style={[{color, fontFamily, fontSize}, !value && styles.pressed]}>
          {text}
        </Text>
      </Pressable>
      {unfolded && (
        <DateTimePicker {...picker} display="spinner" themeVariant="light" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {minHeight: 44, justifyContent: 'center'},
  pressed: {opacity: 0.7},
});
