import {defaultExclude, defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,scripts}/**/*.test.ts'],
    // Some faults belong to one database, and the full disk needs Linux's prlimit.
    exclude: [
      ...defaultExclude,
      process.env.TEST_DATABASE_URL
        ? '**/*.sqlite.test.ts'
        : '**/*.postgres.test.ts',
      ...(process.platform === 'linux' ? [] : ['**/fullDisk.*']),
    ],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: {poll: {timeout: 20_000}},
  },
});
