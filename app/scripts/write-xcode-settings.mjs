// Hands the build settings to Xcode. `pod install` runs it, and so does each
// build, with --in-build: by then Xcode has already read the old values.
import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {readBuildSettings} from '../buildSettings.js';

const file = new URL('../ios/Settings.local.xcconfig', import.meta.url);
const {linkHost, bugsnagApiKey} = readBuildSettings();
const text = `LINK_HOST = ${linkHost}\nBUGSNAG_API_KEY = ${bugsnagApiKey}\n`;

if (!existsSync(file) || readFileSync(file, 'utf8') !== text) {
  writeFileSync(file, text);
  if (process.argv.includes('--in-build')) {
    console.error('error: The build settings have changed. Build once more.');
    process.exitCode = 1;
  }
}
