// Mounts the whole app against the real server.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Linking} from 'react-native';
import App from '../src/App';
import {useConnection} from '../src/core/connection';
import {queryClient} from '../src/core/queryClient';
import {useClockOffset} from '../src/core/serverClock';
import {useSignedIn} from '../src/core/signedIn';
import {tokenStore} from '../src/device/tokenStore';
import {REST_BETWEEN_REREADS} from '../src/services/reread';
import {pause} from '../src/utils/turns';
import './server';
import {signal} from './signal';

configure({asyncUtilTimeout: 20_000});

const linkTo = path => `groupfitness:/${path}`;

/** Starts the app, as `person` if given, from a link to `path` if given. */
export async function openApp({
  as: person,
  path,
  over,
}: {as?; path?: string; over?} = {}) {
  if (person)
    await tokenStore.save(JSON.stringify({id: person.id, token: person.token}));
  Linking.addEventListener.mockClear();
  Linking.getInitialURL.mockResolvedValue(path ? linkTo(path) : null);
  render(<App>{over}</App>);
  await screen.findAllByRole('heading');
}

/** Resolves once the socket has joined and everything is read. */
export async function inSync() {
  await waitFor(() => {
    expect(useConnection.getState().live).toBe(true);
    expect(queryClient.isFetching()).toBe(0);
  });
  // Another round of reads may be waiting for the rest to end.
  const sent = signal.requests.length;
  await pause(REST_BETWEEN_REREADS);
  if (signal.requests.length > sent) await inSync();
}

/** Opens a link while the app is running. */
export function openLink(path) {
  Linking.addEventListener.mock.lastCall[1]({url: linkTo(path)});
}

/** Loses all that is in memory, and leaves the phone in airplane mode. */
export async function killApp() {
  await cleanupAsync();
  useSignedIn.setState(useSignedIn.getInitialState());
  useClockOffset.setState(0);
  queryClient.clear();
  signal.set('airplane');
  useConnection.setState(useConnection.getInitialState());
}

/** Presses the frontmost control of that name, once it is there and enabled. */
export async function press(name, role = 'button') {
  // Found and pressed in one step: a press on a control that was redrawn in between is lost.
  await waitFor(() =>
    fireEvent.press(screen.getAllByRole(role, {name, disabled: false}).at(-1)),
  );
}

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Everything on the phone's disk, as one text. */
export async function diskText() {
  return JSON.stringify(
    await AsyncStorage.getMany(await AsyncStorage.getAllKeys()),
  );
}

// The server answers in its own time, outside any `act`.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(killApp);
