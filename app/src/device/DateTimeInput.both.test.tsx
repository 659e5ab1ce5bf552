import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {uses24HourClock} from 'react-native-localize';
import {DateTimeInput} from './DateTimeInput';

const openDialog = jest
  .spyOn(DateTimePickerAndroid, 'open')
  .mockImplementation(() => {});

function openPicker(props) {
  const onChange = jest.fn();
  render(<DateTimeInput label="When" onChange={onChange} {...props} />);
  fireEvent.press(screen.getByRole('button', {name: 'When'}));
  const picker =
    Platform.OS === 'android'
      ? openDialog.mock.lastCall[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  return {picker, onChange};
}

test.each([
  ['date', '2027-03-14', new Date(2027, 0, 5, 23, 59), '2027-01-05'],
  ['time', '18:00', new Date(2027, 0, 5, 7, 5), '07:05'],
])('a chosen %s comes back as plain text', (mode, value, chosen, text) => {
  const {picker, onChange} = openPicker({mode, value});
  act(() => picker.onValueChange({}, chosen));
  expect(onChange.mock.calls).toEqual([[text]]);
});

test('an empty field opens inside its limits', () => {
  const {picker, onChange} = openPicker({
    mode: 'date',
    value: '',
    max: '2000-02-29',
  });
  expect(picker.value.toDateString()).toBe('Tue Feb 29 2000');
  expect(onChange.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['2000-02-29']] : [],
  );
});

test.each([
  [true, /^18:00$/],
  [false, /^6:00/],
])("a time follows the phone's clock (24 hours: %s)", (setting, text) => {
  uses24HourClock.mockReturnValue(setting);
  openPicker({mode: 'time', value: '18:00'});
  expect(screen.getByText(text)).toBeOnTheScreen();
});
