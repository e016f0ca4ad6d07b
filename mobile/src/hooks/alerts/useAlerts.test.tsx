import { launch, network, newMember, newPasserBy, postAs, town } from '../../../jest/phone';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { centre, getDevicePushTokenAsync, requestPermissionsAsync } from 'expo-notifications';
import { Stack } from 'expo-router';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { Toasts } from '@/components/ui/Toasts';
import { newId } from '@/platform/ids';
import { useNotificationAccess } from '@/platform/notifications/permission';
import { keepLive } from '@/services/live';
import { keepSession } from '@/stores/session';

import { useAlerts } from './useAlerts';
import { usePushRegistration } from './usePushRegistration';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const words = { title: 'Someone saw Bantay', body: 'New sighting of Bantay, Lahug, 3:05 PM' };
let stopLive;

const happen = (event) => act(async () => void (await event()));
const bySocket = () =>
  happen(() => network.say({ type: 'notification.created', dogId: 'bantay', ...words }));
const byPush = () =>
  happen(() =>
    centre.deliver({ trigger: { type: 'push' }, content: { ...words, data: { dogId: 'bantay' } } }),
  );

function Listening() {
  useAlerts();
  usePushRegistration();
  return <Toasts />;
}

async function open({ pushEnabled = false } = {}) {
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
  const app = launch({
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
  keepSession({ ...town.owner, isAnonymous: false });
  network.answered = [];
  stopLive = keepLive();
});

afterEach(() => stopLive());

test('an alert from the socket is a notification whose tap opens the dog', async () => {
  const app = await open();
  await waitFor(() => expect(network.isWatching(town.owner.token)).toBe(true));
  const { id, lat, lng, barangayCode } = town.missing;
  const sighting = { clientId: newId(), type: 'sighting', lat, lng, barangayCode };
  await postAs(await newPasserBy(), `/dogs/${id}/activities`, sighting);

  const content = { body: expect.stringMatching(/^New sighting of Bantay/) };
  const trigger = Platform.OS === 'android' ? { channelId: 'alerts' } : null;
  await waitFor(() => expect(centre.shown).toMatchObject([{ request: { content, trigger } }]));
  expect(centre.channels.has('alerts')).toBe(Platform.OS === 'android');
  expect(screen.queryByText(/New sighting/)).toBeNull();

  await happen(() => centre.tap(centre.shown[0]));
  expect(app.getPathname()).toBe(`/dogs/${id}`);
});

test.each([
  ['the socket first', [bySocket, byPush], 1],
  ['the push first', [byPush, bySocket], 1],
  ['the push alone', [byPush], 1],
  ['two sightings with the same words', [bySocket, bySocket, byPush, byPush], 2],
])('each alert shows once: %s', async (_, arrivals, shown) => {
  await open();
  for (const arrive of arrivals) await arrive();
  expect(centre.shown).toHaveLength(shown);
});

test('without permission it is a toast, and nothing is asked of the user or of Apple or Google', async () => {
  centre.reset();
  const app = await open({ pushEnabled: true });
  await bySocket();
  expect(screen.getByText(words.body)).toBeTruthy();
  fireEvent.press(screen.getByText('Open'));
  expect(app.getPathname()).toBe('/dogs/bantay');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  expect(getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('the tap that started the app opens its pet, on that start only', async () => {
  centre.tap({ date: 1, request: { identifier: 'walk', content: { data: { petId: 'choco' } } } });
  const app = await open();
  expect(app.getPathname()).toBe('/pets/choco');
  expect(centre.lastResponse).toBeNull();
});

test('with no push server, no device token is asked for', async () => {
  await open();
  expect(getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('with one, the token is registered, and again when it or the session changes', async () => {
  await open({ pushEnabled: true });
  const registered = (session, token) =>
    waitFor(() =>
      expect(network.answered.findLast(({ path }) => path === '/account/push-token')).toMatchObject(
        {
          status: 204,
          headers: { authorization: `Bearer ${session.token}` },
          body: JSON.stringify({ platform: Platform.OS, token }),
        },
      ),
    );
  await registered(town.owner, 'device-token');

  const jun = await newMember();
  await happen(() => keepSession({ ...jun, isAnonymous: false }));
  await registered(jun, 'device-token');

  await happen(() => centre.rollToken('rolled'));
  await registered(jun, 'rolled');
});
