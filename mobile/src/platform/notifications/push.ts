import type { PushToken } from '@kapitaso/contract/accounts';
import { isRunningInExpoGo } from 'expo';
import {
  addNotificationReceivedListener,
  addPushTokenListener,
  getDevicePushTokenAsync,
  type DevicePushToken,
  type Notification,
} from 'expo-notifications';

import type { Banner } from '@/domain/alerts';

interface PushService {
  /** Asks Apple or Google for this device's token, and hears it again whenever it changes. */
  onToken: (listener: (token: PushToken) => void) => () => void;
  /** Hears pushes that arrive while the app is open, which the system then does not show. */
  onArrival: (listener: (banner: Banner) => void) => () => void;
}

export const cameByPush = ({ request: { trigger } }: Notification): boolean =>
  Boolean(trigger && 'type' in trigger && trigger.type === 'push');

const service: PushService = {
  onToken(listener) {
    const hear = ({ type, data }: DevicePushToken): void =>
      listener({ platform: type === 'ios' ? 'ios' : 'android', token: String(data) });
    const subscription = addPushTokenListener(hear);
    getDevicePushTokenAsync().then(hear, console.warn);
    return () => subscription.remove();
  },
  onArrival(listener) {
    const subscription = addNotificationReceivedListener((notification) => {
      const { title, body, data } = notification.request.content;
      if (cameByPush(notification) && title && body) listener({ title, body, subject: data ?? {} });
    });
    return () => subscription.remove();
  },
};

/** Null where no push can reach the app, as in Expo Go. */
export const pushService: PushService | null = isRunningInExpoGo() ? null : service;
