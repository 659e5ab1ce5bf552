interface BuildSettings {
  /** Empty only in a debug build. */
  serverUrl: string;
  hasCrashReportKey: boolean;
}

// Babel writes the values in when the phone's bundle is made.
declare const __BUILD_SETTINGS__: BuildSettings;

export const buildSettings = __BUILD_SETTINGS__;
