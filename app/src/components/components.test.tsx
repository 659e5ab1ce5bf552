import '../../test/english';
import {act, render, screen, userEvent} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {ApiError} from '../utils/apiError';
import {Text} from './basics/Text';
import {GoalRing} from './charts/GoalRing';
import {Button} from './controls/Button';
import {MonthCalendar} from './controls/MonthCalendar';
import {Loaded} from './layout/Loaded';
import {confirm, ConfirmHost} from './overlays/confirm';
import {Sheet} from './overlays/Sheet';
import {showToast, ToastHost} from './overlays/toast';

const wrapper = ({children}) => (
  <>
    {children}
    <ConfirmHost />
    <ToastHost />
  </>
);
const show = element => render(element, {wrapper});
const press = name => userEvent.press(screen.getByRole('button', {name}));
const sheet = visible => (
  <Sheet visible={visible} title="Member" onClose={jest.fn()}>
    {null}
  </Sheet>
);

beforeEach(() => jest.useFakeTimers());

test('a busy button takes no second press', async () => {
  const book = jest.fn();
  show(<Button label="Book" busy onPress={book} />);
  await press('Book');
  expect(book).not.toHaveBeenCalled();
});

test('the ring reads as one figure', () => {
  show(<GoalRing progress={2 / 3} value="2 of 3" caption="this week" />);
  expect(screen.getByRole('img', {name: '2 of 3 this week'})).toBeOnTheScreen();
});

describe('Loaded', () => {
  const loaded = query => (
    <Loaded query={query}>{name => <Text>{name}</Text>}</Loaded>
  );

  test('prefers stale data to an error', () => {
    show(loaded({data: 'Yoga', error: new Error()}));
    expect(screen.getByText('Yoga')).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();
  });

  test.each([
    ['offline', /^No connection/],
    ['internal_error', /on the server/],
  ])(
    'goes from its skeleton to Retry, and names the cause, on %s',
    async (code, cause) => {
      const refetch = jest.fn();
      show(loaded({refetch}));
      expect(screen.getByRole('progressbar')).toBeOnTheScreen();
      screen.rerender(loaded({error: new ApiError(code), refetch}));
      expect(screen.getByText(cause)).toBeOnTheScreen();
      await press('Retry');
      expect(refetch).toHaveBeenCalledTimes(1);
    },
  );
});

test.each([
  ['Remove', true],
  ['Cancel', false],
])(
  'over a sheet, confirm asks once and %s answers %s',
  async (label, agreed) => {
    show(sheet(false));
    screen.rerender(sheet(true));
    let answer;
    act(() => {
      answer = confirm({title: 'Are you sure?', confirmLabel: 'Remove'});
    });
    await press(label);
    expect(await answer).toBe(agreed);
    expect(screen.queryByText('Are you sure?')).toBeNull();
  },
);

test('a toast is announced, outlives its sheet, then goes', () => {
  show(sheet(false));
  screen.rerender(sheet(true));
  act(() => showToast('Class full', {kind: 'error'}));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Class full',
  );
  screen.rerender(sheet(false));
  expect(screen.getByText('Class full')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(6000));
  expect(screen.queryByText('Class full')).toBeNull();
});

test('the calendar names its marks, and turns the year', async () => {
  const onSelect = jest.fn();
  const onMonthChange = jest.fn();
  show(
    <MonthCalendar
      month="2027-01"
      today="2027-01-06"
      maxMonth="2027-01"
      marks={{'2027-01-04': {dots: ['sky'], label: '1 class'}}}
      onSelect={onSelect}
      onMonthChange={onMonthChange}
    />,
  );
  await press('Monday 4 January 2027 · 1 class');
  await press('Next month');
  await press('Previous month');
  expect(onSelect).toHaveBeenCalledWith('2027-01-04');
  expect(onMonthChange.mock.calls).toEqual([['2026-12']]);
});
