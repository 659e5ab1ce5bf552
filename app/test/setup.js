// Native libraries are replaced by their own published mocks or, where a test
// needs to act as the phone or look at it, by the stand-ins in native/.
jest.mock('@bugsnag/react-native', () => ({
  isStarted: () => false,
}));
jest.mock('@notifee/react-native', () => require('./native/notifee'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
// Android's date and time dialogs, which close with nothing chosen.
for (const dialog of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${dialog}Picker`,
    () => ({open: async () => ({action: 'dismissedAction'}), dismiss() {}}),
  );
}
jest.mock('@react-native-community/netinfo', () => require('./native/netInfo'));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn(async () => {})}));
// Node has crypto.getRandomValues already.
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-image-crop-picker', () => ({
  openPicker: jest.fn(),
  openCamera: jest.fn(),
  clean: jest.fn(async () => {}),
  cleanSingle: jest.fn(async () => {}),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-keychain', () => require('./native/keychain'));
jest.mock('react-native-localize', () => ({
  uses24HourClock: jest.fn(() => true),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({success: true, message: ''})),
}));

require('react-native-reanimated').setUpTests();

// Each test starts on a phone where the app has just been installed.
beforeEach(async () => {
  require('./native/keychain').keychainItems.clear();
  require('./native/netInfo').resetConnection();
  require('./native/notifee').notificationCentre.reset();
  await require('@react-native-async-storage/async-storage').default.clear();
});

// A closed app's waits end with it. Here they would keep Jest's worker alive.
const timers = [];
const startTimer = global.setTimeout;
global.setTimeout = (...details) => {
  timers.push(startTimer(...details));
  return timers.at(-1);
};
afterAll(() => timers.forEach(clearTimeout));
