import type { Profile } from '@kapitaso/contract/dogs';
import { bboxAround } from '@kapitaso/contract/geo';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CareSheet } from '@/components/activity/CareSheet';
import { NoteSheet } from '@/components/activity/NoteSheet';
import { SeenHereSheet } from '@/components/activity/SeenHereSheet';
import { ReportedDeath } from '@/components/alaala/DeathStanding';
import { ConditionBadges } from '@/components/dog/ConditionBadges';
import { LastFed } from '@/components/dog/LastFed';
import { FollowButton } from '@/components/following/FollowButton';
import { PollCard } from '@/components/polls/PollCard';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Column, Row } from '@/components/ui/Stack';
import { StatTiles } from '@/components/ui/StatTiles';
import { canCorrectName, canCorrectTag } from '@/domain/naming';
import type { MaybePending } from '@/domain/outbox/pending';
import { useTimeWords } from '@/hooks/useTimeWords';
import { placeName } from '@/i18n/placeWords';

import { FirstNote } from './FirstNote';
import { MiniMap } from './MiniMap';
import { ProfileFrame } from './ProfileFrame';

const SHEETS = { care: CareSheet, note: NoteSheet, seen: SeenHereSheet };
const MAP_RADIUS_M = 120;

export function StrayProfile({ dog }: { dog: MaybePending<Profile> }): ReactElement {
  const { t } = useTranslation();
  const { date } = useTimeWords();
  const [sheet, setSheet] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheet && SHEETS[sheet];
  const { id, name, lat, lng, life } = dog;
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
            icon: 'create-outline',
            title: t(
              canCorrectName(dog) ? 'tagCorrection.nameAndDetails' : 'tagCorrection.details',
            ),
            onPress: () => router.push(`/dogs/${id}/edit`),
          },
          {
            icon: 'flame-outline',
            title: t('profile.markDeceased'),
            onPress: () => router.push(`/dogs/${id}/farewell`),
          },
          {
            icon: 'flag-outline',
            tone: 'missing',
            title: t('profile.report'),
            onPress: () => router.push(`/dogs/${id}/report`),
          },
        ]}
        footer={
          <Row>
            <Button
              fill
              look="secondary"
              icon="chatbubble-ellipses"
              label={t('activity.addNote')}
              onPress={() => setSheet('note')}
            />
            <Button
              fill
              icon="restaurant"
              label={t('activity.logCare')}
              onPress={() => setSheet('care')}
            />
          </Row>
        }
      >
        <ReportedDeath dog={dog} />
        <PollCard dog={dog} />
        <Column gap="sm">
          <ConditionBadges conditions={dog.conditions} />
          <LastFed at={dog.lastFedAt} />
          {dog.marks ? <Fact icon="finger-print" text={dog.marks} /> : null}
          <Fact
            icon="calendar-outline"
            text={t('profile.knownSince', { date: date(dog.createdAt) })}
          />
        </Column>
        <Row>
          <Button
            small
            fill
            look="secondary"
            icon="eye"
            label={t('activity.seenHere')}
            onPress={() => setSheet('seen')}
          />
          {!dog.pending && <FollowButton dog={dog} />}
        </Row>
        <StatTiles
          stats={[
            {
              icon: 'restaurant',
              tone: 'good',
              value: String(life.feedings),
              label: t('profile.feedings'),
            },
            { icon: 'medkit', value: String(life.vetVisits), label: t('profile.vetVisits') },
            {
              icon: 'people',
              tone: 'accent',
              value: String(life.carers),
              label: t('profile.carers'),
            },
          ]}
        />
        {dog.firstNote && <FirstNote note={dog.firstNote} />}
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
