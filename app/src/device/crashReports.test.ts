// Bugsnag's real JavaScript runs here; only its native module is replaced.
jest.unmock('@bugsnag/react-native');

function startWith(hasCrashReportKey) {
  jest.resetModules();
  jest.doMock('./buildSettings', () => ({buildSettings: {hasCrashReportKey}}));
  const native = {
    configure: jest.fn(() => ({
      apiKey: 'a'.repeat(32),
      autoDetectErrors: false,
      enabledBreadcrumbTypes: ['manual'],
    })),
    getPayloadInfoAsync: async () => ({
      breadcrumbs: [{message: 'GET https://fit.example.com/magic/s3cret'}],
      deviceMetadata: {batteryLevel: 1},
    }),
    dispatchAsync: jest.fn(),
    leaveBreadcrumb: jest.fn(),
    updateUser: jest.fn(),
    resumeSessionOnStartup() {},
  };
  const sent = new Promise(resolve =>
    native.dispatchAsync.mockImplementation(async report => resolve(report)),
  );
  Object.assign(require('react-native').NativeModules, {
    BugsnagReactNative: native,
    BugsnagReactNativeEmitter: {addListener() {}, removeListeners() {}},
  });
  const {crashReports} = require('./crashReports');
  crashReports.start();
  return {crashReports, native, sent};
}

// Without this, Bugsnag believes that it runs in a remote debugger.
global.nativeCallSyncHook = () => {};

beforeAll(() => jest.spyOn(console, 'debug').mockImplementation(() => {}));

test('never reaches Bugsnag without a key', () => {
  const {crashReports, native} = startWith(false);
  crashReports.setUser('user-1');
  crashReports.report(new Error('Broken'));
  expect(native.configure).not.toHaveBeenCalled();
  expect(native.updateUser).not.toHaveBeenCalled();
});

test('a report has the user id, class and stack, and no personal text', async () => {
  const {crashReports, native, sent} = startWith(true);
  crashReports.setUser('user-1');
  require('@bugsnag/react-native').leaveBreadcrumb('Marta opened a message');
  crashReports.report(
    new TypeError(
      'marta@example.com wrote: see you\n at physio with Marta 18:30',
      {
        cause: new Error('Bearer s3cret', {
          cause: {name: 1, body: 'my knee hurts'},
        }),
      },
    ),
  );

  const report = await sent;
  expect(JSON.stringify(report)).not.toMatch(
    /marta|example\.com|s3cret|physio|knee/i,
  );
  expect(native.leaveBreadcrumb).not.toHaveBeenCalled();
  expect(report.user).toEqual({id: 'user-1'});
  expect(report.errors[0].errorClass).toBe('TypeError');
  expect(report.errors[0].stacktrace[0].file).toContain('crashReports.test');
  expect(report.metadata.device).toEqual({batteryLevel: 1});
});
