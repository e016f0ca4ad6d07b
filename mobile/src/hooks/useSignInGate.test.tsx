import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { centre } from 'expo-notifications';
import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { Button } from '@/components/ui/Button';
import { Refusal } from '@/domain/failures';
import { read } from '@/services/api';
import { exchange } from '@/services/http';
import { presentProof } from '@/services/signIn';
import { keepSession, useSessionStore } from '@/stores/session';
import { useSignInProgress } from '@/stores/signInProgress';

import SignInRoute from '../../app/sign-in';
import VerifyRoute from '../../app/verify';
import { useSignInGate, useSignInResumption } from './useSignInGate';

jest.mock('@/services/http', () => ({ exchange: jest.fn() }));

const email = 'nena@example.com';
const ended = new Refusal(401, { code: 'unauthorized', message: '' });
const REPLIES = {
  '/auth/link': { email },
  '/auth/verify': { userId: 'nena', token: 'signed-in' },
  '/account': { email: null },
};
const follow = jest.fn();

function Dog() {
  const gate = useSignInGate();
  return <Button label="Follow" onPress={() => gate('follow', follow)} />;
}

function launch(initialUrl) {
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
  return renderRouter({ _layout: Layout, ...routes }, { initialUrl });
}

const fire = (...event) => act(async () => void fireEvent(...event));
const press = async (name) => fire(await screen.findByRole('button', { name }), 'press');
const type = async (label, text) => fire(await screen.findByLabelText(label), 'changeText', text);

async function askForMail() {
  await press('Follow');
  await type('E-mail address', email);
  await press('Send me a code');
  await screen.findByText('Check your e-mail');
}

const typeCode = () => type('6-digit code', '123456');
async function openLink() {
  act(() => router.navigate('/verify?token=abc'));
  await press('Yes, sign me in');
}

beforeEach(() => {
  follow.mockClear();
  centre.reset();
  exchange.mockImplementation(async ({ url }) => REPLIES[url]);
  keepSession({ userId: 'passer-by', token: 'anonymous', isAnonymous: true });
  useSignInProgress.setState({ mail: null, returnTo: null });
});

test.each([
  ['typing the code', typeCode],
  ['opening the link on top', openLink],
])('%s returns to the asking screen, acts, and asks for notifications', async (_, prove) => {
  const app = launch('/dog');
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
  const app = launch('/dog');
  await askForMail();
  await press('Back');
  act(() => router.navigate('/sign-in'));
  await typeCode();
  await waitFor(() => expect(app.getPathname()).toBe('/dog'));
  expect(follow).not.toHaveBeenCalled();
});

test.each([
  ['its icon', '/', typeCode],
  ['the link', '/verify?token=abc', () => press('Yes, sign me in')],
])('an app that was ended during the wait carries on when opened by %s', async (_, url, prove) => {
  useSignInProgress.setState({ mail: { email, sentAt: Date.now() }, returnTo: '/dog' });
  const app = launch(url);
  await prove();
  await waitFor(() => expect(app.getPathname()).toBe('/dog'));
  expect(useSessionStore.getState().session.token).toBe('signed-in');
});

test('a 401 that overtakes the sign-in’s reply is asked again as the account', async () => {
  const stages = new Set();
  const unsubscribe = useSessionStore.subscribe(({ stage }) => stages.add(stage));
  let answerSignIn;
  exchange
    .mockReturnValueOnce(new Promise((resolve) => (answerSignIn = resolve)))
    .mockRejectedValueOnce(ended)
    .mockImplementationOnce(async (_, token) => `feed of ${token}`);

  const signingIn = presentProof({ token: 'abc' });
  const feed = read('/dogs');
  await act(async () => undefined);
  answerSignIn(REPLIES['/auth/verify']);
  await signingIn;
  unsubscribe();
  expect(await feed).toBe('feed of signed-in');
  expect([...stages]).toEqual(['started']);
});

test('a token that has ended keeps nobody from signing in', async () => {
  exchange.mockRejectedValueOnce(ended);
  await presentProof({ token: 'abc' });
  expect(useSessionStore.getState().session.token).toBe('signed-in');
});
