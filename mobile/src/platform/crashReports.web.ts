import type * as native from './crashReports';

/** Crashlytics serves phones only, and the browser app talks to no server but ours. */
export const crashReporter: typeof native.crashReporter = null;
