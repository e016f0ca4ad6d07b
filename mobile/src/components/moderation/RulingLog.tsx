import type { RulingRecord } from '@kapitaso/contract/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useRulingLog } from '@/hooks/moderation/useModeration';
import { useTimeWords } from '@/hooks/useTimeWords';

import { ModerationList } from './ModerationList';

const LOOKS: Record<RulingRecord['action'], Pick<ListRowProps, 'icon' | 'tone'>> = {
  hide: { icon: 'eye-off', tone: 'accent' },
  restore: { icon: 'arrow-undo', tone: 'good' },
  dismiss: { icon: 'checkmark', tone: 'primary' },
  remove: { icon: 'trash', tone: 'missing' },
  ban: { icon: 'hand-left', tone: 'missing' },
};

export function RulingLog(): ReactElement {
  const { t } = useTranslation();
  const { dayAndClock } = useTimeWords();
  return (
    <ModerationList view="log" query={useRulingLog()} idOf={({ id }) => id}>
      {({ action, dogName, by, at }) => (
        <Card role="article">
          <ListRow
            {...LOOKS[action]}
            title={t(`moderation.done.${action}`)}
            subtitle={[
              dogName ?? t('dog.unnamed'),
              by ?? t('moderation.aModerator'),
              dayAndClock(at),
            ].join(' · ')}
          />
        </Card>
      )}
    </ModerationList>
  );
}
