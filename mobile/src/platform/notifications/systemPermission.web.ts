import type { SystemPermission } from './systemPermission';

const ACCESS = { granted: 'granted', default: 'askable', denied: 'blocked' } as const;

// Safari on iPhones and the browsers inside chat apps have no notifications.
const supported = 'Notification' in window;

export const systemPermission: SystemPermission = {
  read: async () => (supported ? ACCESS[Notification.permission] : 'blocked'),
  request: async () => (supported ? ACCESS[await Notification.requestPermission()] : 'blocked'),
};
