import type { Session } from '@kapitaso/contract/accounts';
import type { AxiosRequestConfig } from 'axios';

import { isRefusal } from '@/domain/failures';
import {
  currentToken,
  dropSession,
  isSignedIn,
  keepSession,
  sessionSettled,
  useSessionStore,
} from '@/stores/session';

import { exchange } from './http';

let openingSession: Promise<void> | null = null;

/** Gets an anonymous session unless the device has a session already. */
export async function ensureSession(): Promise<void> {
  if (currentToken()) return;
  openingSession ??= exchange<Session>({ method: 'POST', url: '/session/anonymous' })
    .then((session) => {
      if (!currentToken()) keepSession({ ...session, isAnonymous: true });
    })
    .finally(() => (openingSession = null));
  await openingSession;
}

async function asCurrentUser<Reply>(config: AxiosRequestConfig): Promise<Reply> {
  const { session } = useSessionStore.getState();
  try {
    return await exchange<Reply>(config, session?.token);
  } catch (error) {
    if (!session || !isRefusal(error, 'unauthorized')) throw error;
    await sessionSettled();
    if (session.token === currentToken()) dropSession('expired');
    // The request crossed a sign-in, and its sender now has the account's token.
    else if (session.isAnonymous && isSignedIn()) return asCurrentUser(config);
    throw error;
  }
}

export function read<Reply>(url: string, params?: object): Promise<Reply> {
  return asCurrentUser({ url, params });
}

export async function write<Reply = void>(
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  url: string,
  data?: object,
  options?: AxiosRequestConfig,
): Promise<Reply> {
  await ensureSession();
  return asCurrentUser({ method, url, data, ...options });
}
