import { create } from 'zustand';

import { systemPermission, type NotificationAccess } from './systemPermission';

/** What the device last said, which is read at launch and on each return to the app. */
export const useNotificationAccess = create<NotificationAccess | null>(() => null);

function remember(access: NotificationAccess): NotificationAccess {
  useNotificationAccess.setState(access);
  return access;
}

export const checkNotificationAccess = (): Promise<NotificationAccess> =>
  systemPermission.read().then(remember);

/** Shows the system's prompt if it still can. Call it only once the user has a reason to agree. */
export const askForNotifications = (): Promise<NotificationAccess> =>
  systemPermission.request().then(remember);

/** Undefined in a browser. */
export const openNotificationSettings = systemPermission.openSettings;
