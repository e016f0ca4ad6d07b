import type { Profile } from '@kapitaso/contract/dogs';
import { bboxAround } from '@kapitaso/contract/geo';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CareSheet } from '@/components/activity/CareSheet';
import { NoteSheet } from '@/components/activity/NoteSheet';
import { SeenHereSheet } from '@/components/activity/SeenHereSheet';
import { ReportedDeath } from '@/components/alaala/DeathStanding';
import { FollowButton } from '@/components/following/FollowButton';
import { PollCard } from '@/components/polls/PollCard';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { canCorrectName, canCorrectTag } from '@/domain/naming';
import type { MaybePending } from '@/domain/outbox/pending';
import { useEntryActions } from '@/hooks/activity/useEntryActions';
import { placeName } from '@/i18n/placeWords';

import { CareFigures } from './CareFigures';
import { deathChoice, reportChoice } from './concerns';
import { FirstNote } from './FirstNote';
import { MiniMap } from './MiniMap';
import { ProfileFrame } from './ProfileFrame';
import { StrayToday } from './StrayToday';

const SHEETS = { care: CareSheet, note: NoteSheet, seen: SeenHereSheet };
const MAP_RADIUS_M = 120;

export function StrayProfile({ dog }: { dog: MaybePending<Profile> }): ReactElement {
  const { t } = useTranslation();
  const { log } = useEntryActions(dog);
  const [sheet, setSheet] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheet && SHEETS[sheet];
  const { id, name, lat, lng } = dog;
  const place = placeName(dog);

  return (
    <>
      <ProfileFrame
        dog={dog}
        shareMessage={
          name ? t('profile.shareStray', { name, place }) : t('profile.shareUnnamed', { place })
        }
        menu={[
          canCorrectTag(dog) && {
            icon: 'create',
            title: t(
              canCorrectName(dog) ? 'tagCorrection.nameAndDetails' : 'tagCorrection.details',
            ),
            onPress: () => router.push(`/dogs/${id}/edit`),
          },
          deathChoice(t, id),
          reportChoice(t, id),
        ]}
        footer={
          <Row align="stretch">
            <Button
              fill
              look="secondary"
              label={t('activity.addNote')}
              onPress={() => setSheet('note')}
            />
            <Button
              fill
              icon="heart"
              label={t('activity.logCare')}
              onPress={() => setSheet('care')}
            />
          </Row>
        }
      >
        <ReportedDeath dog={dog} />
        {!name && <PollCard dog={dog} />}
        <StrayToday dog={dog} />
        <Row align="stretch">
          <Button
            stacked
            look="secondary"
            icon="bowl"
            label={t('activity.iFed')}
            onPress={() => log({ type: 'feeding' })}
          />
          <Button
            stacked
            look="secondary"
            icon="eye"
            label={t('activity.seenHere')}
            onPress={() => setSheet('seen')}
          />
          {!dog.pending && <FollowButton dog={dog} />}
        </Row>
        {dog.firstNote && <FirstNote note={dog.firstNote} />}
        <CareFigures life={dog.life} />
        {name ? <PollCard dog={dog} /> : null}
        <MiniMap
          dog={dog}
          initialArea={bboxAround(dog, MAP_RADIUS_M)}
          markers={[{ id, lat, lng, label: place, look: { kind: 'stray' } }]}
        />
      </ProfileFrame>
      {OpenSheet && <OpenSheet dog={dog} onClose={() => setSheet(null)} />}
    </>
  );
}
