import { openSettings } from 'expo-linking';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';

import { prepareChannels } from './channels';

/** `blocked` can be undone only in the device's own settings. */
export type NotificationAccess = 'granted' | 'askable' | 'blocked';

export interface SystemPermission {
  read: () => Promise<NotificationAccess>;
  request: () => Promise<NotificationAccess>;
  /** A page cannot open its browser's settings. */
  openSettings?: () => Promise<void>;
}

function accessOf({ granted, canAskAgain }: NotificationPermissionsStatus): NotificationAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

export const systemPermission: SystemPermission = {
  read: async () => accessOf(await getPermissionsAsync()),
  async request() {
    // Android 13 shows its prompt only once a channel exists.
    await prepareChannels();
    return accessOf(await requestPermissionsAsync());
  },
  openSettings,
};
