// A phone's notification centre. Tests read and drive it through `centre`.
const listeners = { received: new Set(), response: new Set(), token: new Set() };
let handler = null;
let made = 0;

const fresh = () => ({
  permission: { granted: false, canAskAgain: true },
  /** What the user answers at the prompt. */
  agrees: true,
  channels: new Map(),
  scheduled: new Map(),
  /** The notifications that the user saw, oldest first. */
  shown: [],
  lastResponse: null,
});

export const centre = {
  ...fresh(),
  reset: () => void Object.assign(centre, fresh()),
  /** Delivers a request while the app is open. */
  async deliver(request) {
    const notification = { date: Date.now(), request: { identifier: `n${made++}`, ...request } };
    listeners.received.forEach((listener) => listener(notification));
    const behaviour = await handler?.handleNotification(notification);
    if (behaviour?.shouldShowBanner && centre.permission.granted) centre.shown.push(notification);
  },
  tap(notification) {
    const response = { notification };
    centre.lastResponse = response;
    listeners.response.forEach((listener) => listener(response));
  },
  rollToken: (data) => listeners.token.forEach((listener) => listener(deviceToken(data))),
};

const deviceToken = (data) => ({ type: require('react-native').Platform.OS, data });

const subscribeTo = (set) => (listener) => {
  set.add(listener);
  return { remove: () => set.delete(listener) };
};

// Written out, since the real module cannot load under the Android preset.
export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = {
  DATE: 'date',
  DAILY: 'daily',
  WEEKLY: 'weekly',
  MONTHLY: 'monthly',
  YEARLY: 'yearly',
};

export const addNotificationReceivedListener = subscribeTo(listeners.received);
export const addNotificationResponseReceivedListener = subscribeTo(listeners.response);
export const addPushTokenListener = subscribeTo(listeners.token);
export const setNotificationHandler = (given) => (handler = given);
export const getLastNotificationResponse = () => centre.lastResponse;
export const clearLastNotificationResponse = () => (centre.lastResponse = null);
export const getDevicePushTokenAsync = jest.fn(async () => deviceToken('device-token'));
export const setNotificationChannelAsync = async (id, channel) => centre.channels.set(id, channel);

export const getPermissionsAsync = async () => centre.permission;
export const requestPermissionsAsync = jest.fn(async () => {
  const { granted, canAskAgain } = centre.permission;
  const prompts = require('react-native').Platform.OS === 'ios' || centre.channels.size > 0;
  if (!granted && canAskAgain && prompts)
    centre.permission = { granted: centre.agrees, canAskAgain: centre.agrees };
  return centre.permission;
});

export const scheduleNotificationAsync = jest.fn(async ({ identifier = `n${made++}`, ...rest }) => {
  const request = { identifier, ...rest };
  if (request.trigger?.type) centre.scheduled.set(identifier, request);
  else await centre.deliver(request);
  return identifier;
});
export const getAllScheduledNotificationsAsync = async () => [...centre.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => void centre.scheduled.delete(id);
