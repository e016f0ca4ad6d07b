import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { centre, getDevicePushTokenAsync, requestPermissionsAsync } from 'expo-notifications';
import { Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { Toasts } from '@/components/ui/Toasts';
import { useNotificationAccess } from '@/platform/notifications/permission';
import { exchange } from '@/services/http';
import { keepLive } from '@/services/live';
import { keepSession } from '@/stores/session';

import { useAlerts } from './useAlerts';
import { usePushRegistration } from './usePushRegistration';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('@/services/http', () => ({ exchange: jest.fn(async () => undefined) }));

const words = { title: 'Someone saw Bantay', body: 'New sighting of Bantay, Lahug, 3:05 PM' };
let socket;
let stopLive;

const happen = (event) => act(async () => void (await event()));
const bySocket = () =>
  happen(() =>
    socket.onmessage({
      data: JSON.stringify({ type: 'notification.created', dogId: 'bantay', ...words }),
    }),
  );
const byPush = () =>
  happen(() =>
    centre.deliver({ trigger: { type: 'push' }, content: { ...words, data: { dogId: 'bantay' } } }),
  );

function Listening() {
  useAlerts();
  usePushRegistration();
  return <Toasts />;
}

async function launch({ pushEnabled = false } = {}) {
  const replies = new QueryClient();
  replies.setQueryData(['serverInfo'], { pushEnabled });
  function Layout() {
    // As in the app, there is no navigator until the device's stores have been read.
    const [ready, setReady] = useState(false);
    useEffect(() => void Promise.resolve(true).then(setReady), []);
    return (
      ready && (
        <QueryClientProvider client={replies}>
          <Stack />
          <Listening />
        </QueryClientProvider>
      )
    );
  }
  const blank = () => null;
  const app = renderRouter({
    _layout: Layout,
    index: blank,
    'dogs/[id]': blank,
    'pets/[id]': blank,
  });
  await happen(() => undefined);
  return app;
}

beforeEach(() => {
  jest.clearAllMocks();
  centre.reset();
  centre.permission = { granted: true };
  useNotificationAccess.setState(null);
  keepSession({ userId: 'nena', token: 'first', isAnonymous: false });
  global.WebSocket = Object.assign(
    jest.fn(() => (socket = { close() {} })),
    { OPEN: 1 },
  );
  stopLive = keepLive();
});

afterEach(() => stopLive());

test('an alert from the socket is a notification whose tap opens the dog', async () => {
  const app = await launch();
  await bySocket();
  const trigger = Platform.OS === 'android' ? { channelId: 'alerts' } : null;
  expect(centre.shown).toMatchObject([{ request: { content: words, trigger } }]);
  expect(centre.channels.has('alerts')).toBe(Platform.OS === 'android');
  expect(screen.queryByText(words.body)).toBeNull();

  await happen(() => centre.tap(centre.shown[0]));
  expect(app.getPathname()).toBe('/dogs/bantay');
});

test.each([
  ['the socket first', [bySocket, byPush], 1],
  ['the push first', [byPush, bySocket], 1],
  ['the push alone', [byPush], 1],
  ['two sightings with the same words', [bySocket, bySocket, byPush, byPush], 2],
])('each alert shows once: %s', async (_, arrivals, shown) => {
  await launch();
  for (const arrive of arrivals) await arrive();
  expect(centre.shown).toHaveLength(shown);
});

test('without permission it is a toast, and nothing is asked of the user or of Apple or Google', async () => {
  centre.reset();
  const app = await launch({ pushEnabled: true });
  await bySocket();
  expect(screen.getByText(words.body)).toBeTruthy();
  fireEvent.press(screen.getByText('Open'));
  expect(app.getPathname()).toBe('/dogs/bantay');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  expect(getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('the tap that started the app opens its pet, on that start only', async () => {
  centre.tap({ date: 1, request: { identifier: 'walk', content: { data: { petId: 'choco' } } } });
  const app = await launch();
  expect(app.getPathname()).toBe('/pets/choco');
  expect(centre.lastResponse).toBeNull();
});

test('with no push server, no device token is asked for', async () => {
  await launch();
  expect(getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('with one, the token is registered, and again when it or the session changes', async () => {
  await launch({ pushEnabled: true });
  await happen(() => keepSession({ userId: 'jun', token: 'second', isAnonymous: false }));
  await happen(() => centre.rollToken('rolled'));
  expect(exchange.mock.calls.map(([{ url, data }, session]) => [url, data, session])).toEqual([
    ['/account/push-token', { platform: Platform.OS, token: 'device-token' }, 'first'],
    ['/account/push-token', { platform: Platform.OS, token: 'device-token' }, 'second'],
    ['/account/push-token', { platform: Platform.OS, token: 'rolled' }, 'second'],
  ]);
});
