import { Linking, Platform } from 'react-native';

const ANDROID_14 = 34;

/** From Android 14, alarms can be an hour late until the user allows exact ones. */
export const needsExactAlarmConsent = (): boolean =>
  Platform.OS === 'android' && Platform.Version >= ANDROID_14;

/** Where a maker has left that screen out, the app's own settings page has the same switch. */
export function openExactAlarmSettings(): Promise<void> {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
    Linking.openSettings(),
  );
}
