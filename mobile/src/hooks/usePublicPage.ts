import { useTranslation } from 'react-i18next';

import { openOutside } from '@/platform/links';
import { showToast } from '@/platform/toast';

import { useLanguage } from './useLanguage';
import { usePublicUrl } from './useServerInfo';

/** Gives a function that opens one of the server's own pages, in the app's language. */
export function usePublicPage(): (path: string) => Promise<void> {
  const { t } = useTranslation();
  const publicUrl = usePublicUrl();
  const language = useLanguage();
  return (path) =>
    openOutside(`${publicUrl}/${path}?lang=${language}`).catch(() =>
      showToast({ message: t('errors.unexpected'), tone: 'missing' }),
    );
}
