import {
  launch,
  network,
  newPasserBy,
  postAs,
  press,
  signInMailTo,
  type,
} from '../../../jest/phone';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { centre } from 'expo-notifications';
import { router, Stack } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { newId } from '@/platform/ids';
import { fetchAccount } from '@/services/account';
import { presentProof } from '@/services/signIn';
import { keepSession, useSessionStore } from '@/stores/session';
import { useSignInProgress } from '@/stores/signInProgress';

import SignInRoute from '../../../app/sign-in';
import VerifyRoute from '../../../app/verify';
import { useSignInGate, useSignInResumption } from './useSignInGate';

let email;
const follow = jest.fn();

function Dog() {
  const gate = useSignInGate();
  return <Button label="Follow" onPress={() => gate('follow', follow)} />;
}

function open(initialUrl) {
  const replies = new QueryClient();
  function Layout() {
    useSignInResumption();
    return (
      <QueryClientProvider client={replies}>
        <Stack screenOptions={{ headerShown: false }} />
      </QueryClientProvider>
    );
  }
  const routes = { index: () => null, dog: Dog, 'sign-in': SignInRoute, verify: VerifyRoute };
  return launch({ _layout: Layout, ...routes }, initialUrl);
}

async function mailedToken() {
  await postAs(null, '/auth/magic-link', { email });
  return (await signInMailTo(email)).token;
}

async function askForMail() {
  await press('Follow');
  await type('E-mail address', email);
  await press('Send me a code');
  await screen.findByText('Check your e-mail');
}

const typeCode = async () => type('6-digit code', (await signInMailTo(email)).code);
async function openLink() {
  const { token } = await signInMailTo(email);
  act(() => router.navigate(`/verify?token=${token}`));
  await press('Yes, sign me in');
}

beforeAll(() => void require('@/components/deferred/screens'));

beforeEach(async () => {
  follow.mockClear();
  centre.reset();
  email = `${newId()}@example.com`;
  keepSession({ ...(await newPasserBy()), isAnonymous: true });
  useSignInProgress.setState({ mail: null, returnTo: null });
});

test.each([
  ['typing the code', typeCode],
  ['opening the link on top', openLink],
])('%s returns to the asking screen, acts, and asks for notifications', async (_, prove) => {
  const app = open('/dog');
  await askForMail();
  expect(centre.permission.granted).toBe(false);
  await prove();
  await waitFor(() => expect(centre.permission.granted).toBe(true));
  expect(app.getPathname()).toBe('/dog');
  expect(follow).toHaveBeenCalledTimes(1);

  await press('Follow');
  expect(follow).toHaveBeenCalledTimes(2);
});

test('backing out runs nothing, even after a later sign-in', async () => {
  const app = open('/dog');
  await askForMail();
  await press('Back');
  act(() => router.navigate('/sign-in'));
  await typeCode();
  await waitFor(() => expect(app.getPathname()).toBe('/dog'));
  expect(follow).not.toHaveBeenCalled();
});

test.each([
  ['its icon', () => '/', typeCode],
  ['the link', (token) => `/verify?token=${token}`, () => press('Yes, sign me in')],
])(
  'an app that was ended during the wait carries on when opened by %s',
  async (_, linkFor, prove) => {
    useSignInProgress.setState({ mail: { email, sentAt: Date.now() }, returnTo: '/dog' });
    const app = open(linkFor(await mailedToken()));
    await prove();
    await waitFor(() => expect(app.getPathname()).toBe('/dog'));
    expect(await fetchAccount()).toMatchObject({ email });
  },
);

test('a 401 that overtakes the sign-in’s reply is asked again as the account', async () => {
  const stages = new Set();
  const unsubscribe = useSessionStore.subscribe(({ stage }) => stages.add(stage));
  let account;
  network.answered = [];
  network.beforeReply = async ({ path }) => {
    if (path !== '/auth/verify' || account) return;
    account = fetchAccount();
    await waitFor(() => expect(network.answered.at(-1).status).toBe(401));
  };

  await presentProof({ token: await mailedToken() });
  expect(await account).toMatchObject({ email });
  unsubscribe();
  expect([...stages]).toEqual(['started']);
});

test('a token that has ended keeps nobody from signing in', async () => {
  keepSession({ userId: newId(), token: 'ended', isAnonymous: true });
  await presentProof({ token: await mailedToken() });
  expect(await fetchAccount()).toMatchObject({ email });
});
