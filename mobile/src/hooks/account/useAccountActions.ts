import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/platform/toast';
import { deleteAccount, signOut, unmuteEveryone } from '@/services/account';
import { replies } from '@/services/cache/client';
import { forgetHome } from '@/stores/preferences';
import { discardPublicDrafts } from '@/stores/private/pets';
import { useSignInProgress } from '@/stores/signInProgress';

type Action = UseMutationResult<void, Error, void>;

function bidFarewell(message: string): void {
  forgetHome();
  useSignInProgress.setState({ mail: null, returnTo: null });
  showToast({ message });
}

export function useSignOut(): Action {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: signOut,
    onSuccess: () => bidFarewell(t('account.signOut.done')),
  });
}

export function useAccountDeletion(): Action {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess() {
      discardPublicDrafts();
      bidFarewell(t('account.deletion.done'));
    },
  });
}

export function useUnmuting(): Action {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: unmuteEveryone,
    onSuccess() {
      showToast({ message: t('account.hidden.done') });
      void replies.invalidateQueries();
    },
  });
}
