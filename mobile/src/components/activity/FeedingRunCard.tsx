import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { FeedingRun } from '@/domain/timeline';
import { useTimeWords } from '@/hooks/useTimeWords';

export function FeedingRunCard({
  run,
  onUnfold,
}: {
  run: FeedingRun;
  onUnfold: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { clock } = useTimeWords();
  return (
    <Card role="article">
      <ListRow
        icon="bowl"
        tone="good"
        title={t('activity.fedTimes', { times: run.entries.length })}
        subtitle={[...new Set([clock(run.oldest.at), clock(run.newest.at)])].join(' – ')}
        trailing={<Icon name="chevron-down" size={18} colour="muted" />}
        onPress={onUnfold}
      />
    </Card>
  );
}
