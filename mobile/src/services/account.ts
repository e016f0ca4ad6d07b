import type { Account, AccountChange, PushToken } from '@kapitaso/contract/accounts';

import { isRefusal } from '@/domain/failures';
import { changeSession, currentToken, dropSession } from '@/stores/session';

import { read, write } from './api';
import { exchange } from './http';

export const fetchAccount = (): Promise<Account> => read('/account');

export const changeAccount = (change: AccountChange): Promise<Account> =>
  write('PATCH', '/account', change);

export const registerPushToken = (token: PushToken): Promise<void> =>
  write('PUT', '/account/push-token', token);

export const unmuteEveryone = (): Promise<void> => write('DELETE', '/account/mutes');

/** Needs the server, which would otherwise go on pushing the account's alerts to this phone. */
export function signOut(): Promise<void> {
  return changeSession(async () => {
    await exchange({ method: 'DELETE', url: '/session' }, currentToken()).catch(
      (error: unknown) => {
        const endedAlready = isRefusal(error, 'unauthorized');
        if (!endedAlready) throw error;
      },
    );
    dropSession('new');
  });
}

export function deleteAccount(): Promise<void> {
  return changeSession(async () => {
    try {
      await exchange({ method: 'DELETE', url: '/account' }, currentToken());
      dropSession('new');
    } catch (error) {
      if (isRefusal(error, 'unauthorized')) dropSession('expired');
      throw error;
    }
  });
}
