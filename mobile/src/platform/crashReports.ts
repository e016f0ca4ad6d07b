import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

interface CrashReporter {
  /** From here on, an uncaught error is reported with its JavaScript stack. */
  start: () => void;
  /** For an error that took the screen down without ending the app. */
  record: (error: Error) => void;
}

function withCrashlytics(task: (library: Crashlytics) => void): void {
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws where not linked
    task(require('@react-native-firebase/crashlytics') as Crashlytics);
  } catch (error) {
    console.warn(error);
  }
}

// Reports carry no user id, attribute or log. The library would add unhandled rejections, but it
// watches for them in a Promise polyfill that Hermes does not use.
const crashlytics: CrashReporter = {
  start: () => withCrashlytics(({ getCrashlytics }) => getCrashlytics()),
  record: (error) =>
    withCrashlytics(({ getCrashlytics, recordError }) => recordError(getCrashlytics(), error)),
};

/** Null unless the build's settings name its Firebase files. */
export const crashReporter: CrashReporter | null =
  Constants.expoConfig?.extra?.reportsCrashes && !isRunningInExpoGo() ? crashlytics : null;
