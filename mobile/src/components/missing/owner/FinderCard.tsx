import type { Activity } from '@kapitaso/contract/activity';
import type { Profile } from '@kapitaso/contract/dogs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryMenu } from '@/components/activity/EntryMenu';
import { DogPhotoViewer } from '@/components/dog/DogPhotoViewer';
import { MiniMap } from '@/components/profile/MiniMap';
import { Fact } from '@/components/ui/Fact';
import { IconButton } from '@/components/ui/IconButton';
import { PhotoTiles } from '@/components/ui/PhotoTiles';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { areaOfTrail } from '@/domain/trail';
import { useTimeWords } from '@/hooks/useTimeWords';

export function FinderCard({
  dog,
  report,
}: {
  dog: Profile;
  report: Activity;
}): ReactElement | null {
  const { t } = useTranslation();
  const { dayAndClock } = useTimeWords();
  const [menuOpen, setMenuOpen] = useState(false);
  const [viewing, setViewing] = useState<number | null>(null);
  const { id, lat, lng, barangay, city, note, photoKeys } = report;
  if (lat === null || lng === null || !barangay || !city) return null;

  return (
    <MiniMap
      dog={{ ...dog, lat, lng, barangay, city }}
      initialArea={areaOfTrail([{ lat, lng }])}
      markers={[{ id, lat, lng, label: barangay, look: { kind: 'stray' } }]}
    >
      <Column gap="sm" pad="md" style={{ paddingTop: 0 }}>
        {note ? <Text variant="prose" selectable>{`“${note}”`}</Text> : null}
        <PhotoTiles guarded photos={photoKeys} onOpen={setViewing} />
        <Row>
          <Column fill gap="xs">
            <Fact icon="time-outline" text={dayAndClock(report.at)} />
            <Fact icon="lock-closed" text={t('activity.private')} />
          </Column>
          <IconButton
            icon="ellipsis-horizontal"
            label={t('activity.entryOptions')}
            onPress={() => setMenuOpen(true)}
          />
        </Row>
      </Column>
      {menuOpen && <EntryMenu dog={dog} entry={report} onClose={() => setMenuOpen(false)} />}
      {viewing !== null && (
        <DogPhotoViewer
          guarded
          dogId={dog.id}
          photos={photoKeys}
          startAt={viewing}
          onClose={() => setViewing(null)}
        />
      )}
    </MiniMap>
  );
}
