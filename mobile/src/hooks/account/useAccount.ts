import type { Account, AccountChange } from '@kapitaso/contract/accounts';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { reconcile } from '@/domain/account';
import { useLanguage } from '@/hooks/useLanguage';
import { changeAccount, fetchAccount } from '@/services/account';
import { replies } from '@/services/cache/client';
import { keys } from '@/services/cache/keys';
import { useIsOnline } from '@/stores/connection';
import { prefer, usePreferences } from '@/stores/preferences';
import { useHasSession, useSessionStore } from '@/stores/session';

const isCurrent = ({ userId }: Account): boolean =>
  userId === useSessionStore.getState().session?.userId;

export function useAccount(): UseQueryResult<Account> {
  return useQuery({ queryKey: keys.account, queryFn: fetchAccount, enabled: useHasSession() });
}

export function useAccountChange(): UseMutationResult<Account, Error, AccountChange> {
  return useMutation({
    mutationFn: changeAccount,
    // One at a time, so that the last reply holds every change.
    scope: { id: 'account' },
    async onSuccess(account) {
      if (!isCurrent(account)) return;
      await replies.cancelQueries({ queryKey: keys.account, exact: true });
      replies.setQueryData(keys.account, account);
    },
  });
}

/** Keeps the account's language, in which alerts are worded, and its barangay as on the device. */
export function useAccountSync(): void {
  const { data: account, isFetching } = useAccount();
  const { mutate } = useAccountChange();
  const language = useLanguage();
  const chosenHome = usePreferences(({ home }) => home);
  const homeOf = usePreferences((preferences) => preferences.homeOf);
  const online = useIsOnline();

  useEffect(() => {
    if (!account || isFetching || !online || !isCurrent(account)) return;
    const { home, change } = reconcile(account, { language, home: chosenHome, homeOf });
    if (home !== chosenHome || homeOf !== account.userId) prefer({ home, homeOf: account.userId });
    else if (change) mutate(change);
  }, [account, isFetching, online, language, chosenHome, homeOf, mutate]);
}
