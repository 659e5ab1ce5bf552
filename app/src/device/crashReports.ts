import Bugsnag, {type Event} from '@bugsnag/react-native';
import {buildSettings} from './buildSettings';

export interface CrashReports {
  /** Does nothing in a build without a key, and then nor do the others. */
  start: () => void;
  setUser: (id: string | null) => void;
  report: (error: unknown) => void;
}

/** A message can quote anything, so a report keeps only class and stack. */
function scrub(event: Event) {
  for (const error of event.errors) {
    // The stack's text begins with the message, which can pass for a frame.
    error.stacktrace = error.stacktrace.filter(
      ({file}) => file && !error.errorMessage.includes(file),
    );
    error.errorMessage = '';
  }
  // Whatever was thrown that is not an Error is copied into a section of its own.
  const {metaData} = JSON.parse(JSON.stringify(event)) as {metaData: object};
  Object.keys(metaData)
    .filter(section => section !== 'app' && section !== 'device')
    .forEach(section => event.clearMetadata(section));
  event.breadcrumbs = [];
}

export const crashReports: CrashReports = {
  start() {
    if (buildSettings.hasCrashReportKey && !Bugsnag.isStarted()) {
      Bugsnag.start({onError: scrub, onBreadcrumb: () => false});
    }
  },
  setUser(id) {
    if (Bugsnag.isStarted()) {
      Bugsnag.setUser(id ?? undefined);
    }
  },
  report(error) {
    if (Bugsnag.isStarted()) {
      Bugsnag.notify(error instanceof Error ? error : new Error());
    }
  },
};
