import type { LinkOwner, SignInProof } from '@kapitaso/contract/accounts';
import { SECOND_MS } from '@kapitaso/contract/limits';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { confirmByTouch } from '@/platform/haptics';
import { showToast } from '@/platform/toast';
import { fetchLinkOwner, presentProof, requestSignInMail } from '@/services/signIn';
import { forgetHome } from '@/stores/preferences';
import { isSignedIn } from '@/stores/session';

/** An address gets few mails an hour, and an impatient thumb would use them all up. */
const RESEND_PAUSE_MS = 30 * SECOND_MS;

export function useSignInMail(): UseMutationResult<void, Error, string> {
  const language = useLanguage();
  return useMutation({ mutationFn: (email: string) => requestSignInMail(email, language) });
}

export function useSignInProof(): UseMutationResult<void, Error, SignInProof> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: presentProof,
    onMutate: () => ({ switching: isSignedIn() }),
    onSuccess(_nothing, _proof, { switching }) {
      if (switching) forgetHome();
      confirmByTouch();
      showToast({ message: t('signIn.done') });
    },
  });
}

export function useLinkOwner(token: string, enabled: boolean): UseQueryResult<LinkOwner> {
  return useQuery({
    queryKey: ['signInLink', token],
    queryFn: () => fetchLinkOwner(token),
    enabled,
    gcTime: 0,
    meta: { unsaved: true },
  });
}

function everySecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND_MS);
  return () => clearInterval(timer);
}

export function useSecondsUntilResend(sentAt: number): number {
  return useSyncExternalStore(everySecond, () =>
    Math.max(0, Math.ceil((sentAt + RESEND_PAUSE_MS - Date.now()) / SECOND_MS)),
  );
}
