import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  scheduleNotificationAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Banner, Subject } from '@/domain/alerts';

import { prepareChannels, type Channel } from './channels';
import { cameByPush } from './push';

// Nothing shows over the open app without a handler. A push is left to `pushService.onArrival`.
setNotificationHandler({
  async handleNotification(notification) {
    const shown = !cameByPush(notification);
    return {
      shouldShowBanner: shown,
      shouldShowList: shown,
      shouldPlaySound: shown,
      shouldSetBadge: false,
    };
  },
});

/** Shows a system notification now. It needs permission. */
export async function showBanner({ title, body, subject }: Banner): Promise<void> {
  await prepareChannels();
  await scheduleNotificationAsync({
    content: { title, body, data: { ...subject }, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: 'alerts' satisfies Channel } : null,
  });
}

/** Hears each tap on a notification, the one that started the app included. */
export function onBannerTap(listener: (subject: Subject) => void): () => void {
  let lastTapped: string | undefined;
  function hear(response: NotificationResponse | null): void {
    if (!response) return;
    const { request, date } = response.notification;
    clearLastNotificationResponse();
    // A cold start may report its tap both ways. A repeating reminder keeps its identifier.
    const tapped = `${request.identifier} ${date}`;
    if (tapped !== lastTapped) listener(request.content.data ?? {});
    lastTapped = tapped;
  }
  const subscription = addNotificationResponseReceivedListener(hear);
  hear(getLastNotificationResponse());
  return () => subscription.remove();
}
