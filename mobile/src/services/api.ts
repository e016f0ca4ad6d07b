import type { Session } from '@kapitaso/contract/accounts';
import type { AxiosRequestConfig } from 'axios';

import { isRefusal } from '@/domain/failures';
import { currentToken, dropSession, keepSession } from '@/stores/session';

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
  const token = currentToken();
  try {
    return await exchange<Reply>(config, token);
  } catch (error) {
    // A 401 for a token that has since been replaced says nothing about the new one.
    if (isRefusal(error, 'unauthorized') && token && token === currentToken())
      dropSession('expired');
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
