import type {CrashReports} from './crashReports';

// A browser sends nothing to anyone: errors go to its console.
export const crashReports: CrashReports = {
  start() {},
  setUser() {},
  report: error => console.error(error),
};
