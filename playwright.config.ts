import {execSync} from 'node:child_process';
import {defineConfig} from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  timeout: 240_000,
  expect: {timeout: 20_000},
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM ??
        execSync('command -v chromium', {encoding: 'utf8'}).trim(),
    },
  },
});
