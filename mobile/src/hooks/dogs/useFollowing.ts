import type { Profile } from '@kapitaso/contract/dogs';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSignInGate } from '@/hooks/account/useSignInGate';
import { errorText } from '@/i18n/errorText';
import { confirmByTouch } from '@/platform/haptics';
import { showToast } from '@/platform/toast';
import { setFollowing } from '@/services/following';

export function useFollowing(dog: Profile): { busy: boolean; toggle: () => void } {
  const { t } = useTranslation();
  const signedIn = useSignInGate();
  const { mutate, isPending } = useMutation({
    mutationFn: (following: boolean) => setFollowing(dog, following),
    onSuccess: (_, following) => {
      confirmByTouch();
      showToast({ message: t(following ? `following.started.${dog.kind}` : 'following.stopped') });
    },
    // A toast, since signing in may have replaced the screen that asked.
    onError: (error) => showToast({ message: errorText(error), tone: 'missing' }),
  });
  return {
    busy: isPending,
    toggle: () => (dog.following ? mutate(false) : signedIn('follow', () => mutate(true))),
  };
}
