import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n/setup';

const CHANNELS = ['alerts', 'reminders'] as const;
export type Channel = (typeof CHANNELS)[number];

/** Makes Android's channels, or renames them in the current language. */
export async function prepareChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    CHANNELS.map((channel) =>
      setNotificationChannelAsync(channel, {
        name: i18n.t(`alerts.channels.${channel}`),
        importance: AndroidImportance.HIGH,
      }),
    ),
  );
}
