const {readBuildSettings} = require('./buildSettings');

module.exports = api => {
  const forPhone = api.caller(caller => caller?.name) === 'metro';
  const {serverUrl, bugsnagApiKey} = forPhone
    ? readBuildSettings({release: api.env('production')})
    : {serverUrl: '', bugsnagApiKey: ''};
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-define',
        {
          __BUILD_SETTINGS__: {
            serverUrl,
            hasCrashReportKey: bugsnagApiKey !== '',
          },
        },
      ],
      // This one must stay last.
      'react-native-worklets/plugin',
    ],
  };
};
