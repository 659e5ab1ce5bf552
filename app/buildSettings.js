// Reads the phone app's build settings for Babel, Gradle and CocoaPods alike:
// from the environment, or else from app/.env.
const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

const FILE = path.join(__dirname, '.env');

function readBuildSettings({release = false} = {}) {
  const {SERVER_URL = '', BUGSNAG_API_KEY = ''} = {
    ...(existsSync(FILE) && parseEnv(readFileSync(FILE, 'utf8'))),
    ...process.env,
  };
  const url = URL.parse(SERVER_URL);
  const isOrigin = /^https?:$/.test(url?.protocol) && url.pathname === '/';
  if (SERVER_URL && !isOrigin) {
    throw new Error(
      `SERVER_URL must be an address with no path, such as https://fit.example.com, not "${SERVER_URL}".`,
    );
  }
  if (release && url?.protocol !== 'https:') {
    throw new Error(
      'A release build needs an https SERVER_URL, in the environment or in app/.env.',
    );
  }
  return {
    serverUrl: url?.origin ?? '',
    linkHost: url?.hostname ?? 'localhost',
    bugsnagApiKey: BUGSNAG_API_KEY.trim(),
  };
}

module.exports = {readBuildSettings};
