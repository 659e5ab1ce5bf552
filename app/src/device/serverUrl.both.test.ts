import {Platform} from 'react-native';

function serverUrlWhen(setting) {
  let serverUrl;
  jest.isolateModules(() => {
    jest.doMock('./buildSettings', () => ({
      buildSettings: {serverUrl: setting},
    }));
    ({serverUrl} = require('./serverUrl'));
  });
  return serverUrl;
}

test('is the build setting', () => {
  expect(serverUrlWhen('https://fit.example.com')).toBe(
    'https://fit.example.com',
  );
});

test("is the developer's computer in a debug build without the setting", () => {
  expect(serverUrlWhen('')).toBe(
    {ios: 'http://localhost:3000', android: 'http://10.0.2.2:3000'}[
      Platform.OS
    ],
  );
});
