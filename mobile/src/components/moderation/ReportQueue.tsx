import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { PhotoViewer } from '@/components/ui/PhotoViewer';
import { useReportQueue, useRuling, type Ruling } from '@/hooks/moderation/useModeration';

import { ModerationList } from './ModerationList';
import { QueueCard } from './QueueCard';

export function ReportQueue({ view }: { view: 'open' | 'hidden' }): ReactElement {
  const { t } = useTranslation();
  const query = useReportQueue(view === 'hidden');
  const { mutate: rule, isPending, variables } = useRuling();
  // A ruling on a profile can be reversed, so only one on a post is asked about first.
  const [proposed, setProposed] = useState<Extract<Ruling, { reportId: string }> | null>(null);
  const [viewing, setViewing] = useState<{ photos: string[]; startAt: number } | null>(null);

  return (
    <>
      <ModerationList view={view} query={query} idOf={({ dog }) => dog.id}>
        {(item) => (
          <QueueCard
            item={item}
            underWay={isPending ? variables : undefined}
            onRule={(ruling) => ('reportId' in ruling ? setProposed(ruling) : rule(ruling))}
            onPhotos={(photos, startAt) => setViewing({ photos, startAt })}
          />
        )}
      </ModerationList>
      {proposed && (
        <Dialog
          title={`${t(`moderation.actions.${proposed.action}`)}?`}
          body={t(`moderation.warnings.${proposed.action}`)}
          actions={[
            {
              look: 'missing',
              label: t(`moderation.actions.${proposed.action}`),
              onPress: () => {
                rule(proposed);
                setProposed(null);
              },
            },
          ]}
          onClose={() => setProposed(null)}
        />
      )}
      {viewing && <PhotoViewer {...viewing} guarded onClose={() => setViewing(null)} />}
    </>
  );
}
