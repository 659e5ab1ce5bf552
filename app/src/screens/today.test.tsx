import {DAY, MINUTE} from '@group-fitness/domain/time';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {inSync, openApp, press} from '../../test/app';
import {
  call,
  newClass,
  newStudio,
  server,
  START,
  TOMORROW,
  UNDER_WAY,
  admit,
  newPerson,
} from '../../test/server';
import {signal} from '../../test/signal';
import {useConnection} from '../core/connection';
import {codeText} from '../utils/apiError';

test('a student joins a waitlist and leaves it, then books and sees the reminder', async () => {
  const {student, tribe} = await newStudio();
  const other = await newPerson('Luis');
  await admit(tribe, other);
  const {id} = await newClass(tribe, TOMORROW, {capacity: 1});
  await call(other, `POST /classes/${id}/booking`);
  await openApp({as: student});
  await inSync();

  await press(/^Book /);
  await press('Join waitlist');
  await screen.findByText(/Number 1 on the waitlist/);
  await press(/^Leave the waitlist/);
  await press('Leave waitlist');
  await waitFor(async () =>
    expect(await call(student, `GET /classes/${id}`)).toMatchObject({
      myBooking: null,
      waitingCount: 0,
    }),
  );

  await call(other, `DELETE /classes/${id}/booking`);
  await screen.findByText(/1 place left/);
  await press(/^Book /);
  await screen.findByText(/^Booked · reminder \d+:\d\d/);
});

describe('booking', () => {
  async function openToday() {
    const {student, tribe} = await newStudio();
    await newClass(tribe, TOMORROW);
    await openApp({as: student});
    await inSync();
    await screen.findByRole('button', {name: /^Book /});
  }
  const booked = () =>
    screen.findByRole('button', {name: /^Cancel /, busy: false});

  test('shows a place only once the server has given it', async () => {
    await openToday();
    signal.set('passesNothing');
    await press(/^Book /);
    await screen.findByRole('button', {name: /^Book /, busy: true});
    expect(screen.queryByText(/^Booked/)).toBeNull();
    signal.set('good');
    await booked();
  });

  test('is refused without a request while the phone is known to be cut off', async () => {
    await openToday();
    signal.set('airplane');
    useConnection.setState({serverAnswers: false});
    fireEvent.press(screen.getByRole('button', {name: /^Book /}));
    await screen.findByText(codeText('offline'));
    expect(signal.requests.join()).not.toMatch(/booking/);

    signal.set('good');
    await press(/^Book /);
    await booked();
  });
});

describe('a tap made offline for a class that was cancelled', () => {
  async function tapAndReconnect(after) {
    const {owner, student, tribe} = await newStudio();
    const {id} = await newClass(tribe, UNDER_WAY, {durationMin: 480});
    await openApp({as: student});
    await inSync();
    await screen.findByRole('button', {name: 'Check in'});
    signal.set('airplane');
    await server.setTime(START - 10 * MINUTE);
    await call(owner, `POST /classes/${id}/cancel`, {});
    await press('Check in');
    await screen.findByRole('button', {name: 'Saved on this phone'});
    await server.setTime(START + after);
    signal.set('good');
    await screen.findByText('Your check-in did not count');
    return student;
  }

  test('becomes a workout of at most 300 minutes', async () => {
    const student = await tapAndReconnect(10 * MINUTE);
    await press('Log as a workout');
    await waitFor(async () =>
      expect(
        (await call(student, 'GET /me/progress')).recent.entries,
      ).toMatchObject([{kind: 'workout', durationMin: 300}]),
    );
    expect(screen.queryByText('Your check-in did not count')).toBeNull();
  });

  test('is not offered as a workout once it is too old to be one', async () => {
    await tapAndReconnect(31 * DAY);
    await waitFor(() =>
      expect(screen.queryByText('Log as a workout')).toBeNull(),
    );
    await press('Dismiss');
    await waitFor(() =>
      expect(screen.queryByText('Your check-in did not count')).toBeNull(),
    );
  });
});
