import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useOutboxItems } from '@/stores/outbox';

/** For someone who is about to leave their account with posts still in the outbox. */
export function UnsentNotice(): ReactElement | null {
  const { t } = useTranslation();
  const count = useOutboxItems().length;
  if (count === 0) return null;
  return <Notice tone="accent" icon="cloud-upload" text={t('account.unsent', { count })} />;
}
