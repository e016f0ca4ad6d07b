import type { Dog } from '@kapitaso/contract/dogs';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConditionBadges } from '@/components/dog/ConditionBadges';
import { PendingPill, StatusPill } from '@/components/dog/StatusPill';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Photo } from '@/components/ui/Photo';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/design/theme';
import { space } from '@/design/tokens';
import type { MaybePending } from '@/domain/outbox/pending';
import { useTimeWords } from '@/hooks/useTimeWords';
import { placeName } from '@/i18n/placeWords';

import { DogCardFoot } from './DogCardFoot';

export const DogCard = memo(function DogCard({ dog }: { dog: MaybePending<Dog> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ago } = useTimeWords();
  const { name, status, temperament } = dog;
  const words = dog.description ?? dog.latestNote ?? dog.marks;

  return (
    <Card role="article" style={[styles.card, status === 'missing' && styles.missing]}>
      <Touchable onPress={() => router.navigate(`/dogs/${dog.id}`)}>
        <Photo photo={dog.photoKeys[0]} size="card" style={styles.photo} />
        <Row gap="xs" style={styles.overPhoto}>
          <StatusPill status={status} />
          {dog.pending ? (
            <PendingPill />
          ) : (
            status !== 'missing' && <Pill label={ago(dog.lastActivityAt)} />
          )}
        </Row>
        <Column style={styles.body}>
          <Row>
            <Text variant={name ? 'heading' : 'subheading'} numberOfLines={2} fill>
              {name ?? t('dog.unnamedVote')}
            </Text>
            {temperament && temperament !== 'unknown' && (
              <Pill
                tone={temperament === 'friendly' ? 'good' : 'neutral'}
                label={t(`dog.temperament.${temperament}`)}
              />
            )}
          </Row>
          {words ? (
            <Text colour="muted" numberOfLines={2}>
              {words}
            </Text>
          ) : null}
          <ConditionBadges conditions={dog.conditions} />
          <Fact icon="location-outline" text={placeName(dog)} />
        </Column>
      </Touchable>
      <DogCardFoot dog={dog} />
    </Card>
  );
});

const useStyles = themedStyles((colours) => ({
  card: { marginHorizontal: space.lg, marginBottom: space.lg },
  missing: { borderColor: colours.missing },
  photo: { width: '100%', aspectRatio: 4 / 3 },
  overPhoto: { position: 'absolute', top: space.md, left: space.md },
  body: { gap: 6, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
