const preset = require('@react-native/jest-preset');

/** Packages that are published as ES modules, Flow or JSX. */
const UNTRANSPILED = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@bugsnag',
  'react-content-loader',
  'standard-navigation',
  'uuid',
];

const project = (platform, testFiles) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {...preset.haste, defaultPlatform: platform},
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: [`<rootDir>/**/${testFiles}`],
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: {
    '\\.ttf$': '<rootDir>/test/native/fontFile.js',
    '^@babel/runtime/(.*)$': '<rootDir>/node_modules/@babel/runtime/$1',
  },
  transform: {'^.+\\.(js|ts|tsx)$': '<rootDir>/test/transform.js'},
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    project('ios', '*.test.{ts,tsx}'),
    project('android', '*.both.test.{ts,tsx}'),
  ],
};
