import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useTimeline } from '@/hooks/activity/useTimeline';
import { useTimeWords } from '@/hooks/useTimeWords';

/** The owner's newest update, which sightings would otherwise push down the list. */
export function OwnerUpdate({ dogId }: { dogId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { ago } = useTimeWords();
  const update = useTimeline(dogId, 'notes').rows.find((row) => row.kind === 'entry')?.entry;
  if (!update?.note) return null;
  return (
    <Notice icon="megaphone" title={t('activity.ownerUpdate')} text={update.note}>
      <Text variant="caption" colour="muted">
        {update.pending ? t('common.pending') : ago(update.at)}
      </Text>
    </Notice>
  );
}
