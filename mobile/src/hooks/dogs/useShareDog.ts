import { useTranslation } from 'react-i18next';

import { usePublicUrl } from '@/hooks/useServerInfo';
import { shareLink } from '@/platform/sharing';
import { showToast } from '@/platform/toast';

/** Gives a function that shares the dog's public page with a message. */
export function useShareDog(dogId: string, message: string): () => Promise<void> {
  const { t } = useTranslation();
  const url = `${usePublicUrl()}/d/${dogId}`;
  return async () => {
    if ((await shareLink(message, url)) === 'copied')
      showToast({ message: t('common.linkCopied') });
  };
}
