import type { Dog } from '@kapitaso/contract/dogs';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LastFed } from '@/components/dog/LastFed';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/design/theme';
import { size, space } from '@/design/tokens';
import type { MaybePending } from '@/domain/outbox/pending';
import { useEntryActions } from '@/hooks/activity/useEntryActions';
import { useTimeWords } from '@/hooks/useTimeWords';

/** Its button is on the left, where the floating Tag button never covers it. */
export function DogCardFoot({ dog }: { dog: MaybePending<Dog> }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ago, dayAndClock } = useTimeWords();
  const { log } = useEntryActions(dog);

  if (dog.status === 'missing' && dog.lastSeenAt) {
    return (
      <Row gap="md" style={styles.lastSeen}>
        {!dog.pending && (
          <Button
            small
            look="missing"
            icon="eye"
            label={t('sighting.action')}
            aria-label={t('sighting.actionFor', { name: dog.name ?? '' })}
            onPress={() => router.navigate(`/dogs/${dog.id}?sighting=new`)}
          />
        )}
        <Column fill>
          <Text variant="badge" colour="missing">
            {t('dog.lastSeen', { ago: ago(dog.lastSeenAt) })}
          </Text>
          <Text variant="caption" colour="muted">
            {dayAndClock(dog.lastSeenAt)}
          </Text>
        </Column>
      </Row>
    );
  }
  if (dog.status === 'found') {
    return (
      <Row style={styles.home}>
        <Fact icon="home" colour="good" text={t('missing.found.feedLine')} />
      </Row>
    );
  }
  if (dog.status !== 'active') return null;
  return (
    <Row gap="md" style={styles.care}>
      <Button
        small
        look="secondary"
        icon="bowl"
        label={t('activity.iFed')}
        aria-label={t('activity.iFedDog', { name: dog.name ?? t('dog.unnamed') })}
        onPress={() => log({ type: 'feeding' })}
      />
      <LastFed at={dog.lastFedAt} />
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  lastSeen: {
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colours.missingSoft,
  },
  home: { minHeight: size.circle, paddingHorizontal: space.lg, backgroundColor: colours.goodSoft },
  care: { paddingHorizontal: space.lg, paddingBottom: space.md },
}));
