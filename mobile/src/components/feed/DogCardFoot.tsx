import type { Dog } from '@kapitaso/contract/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LastFed } from '@/components/dog/LastFed';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Row } from '@/components/ui/Stack';
import { themedStyles } from '@/design/theme';
import { size, space } from '@/design/tokens';
import { useEntryActions } from '@/hooks/useEntryActions';
import { useTimeWords } from '@/hooks/useTimeWords';

export function DogCardFoot({ dog }: { dog: Dog }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ago } = useTimeWords();
  const { log } = useEntryActions(dog);

  if (dog.status === 'missing' && dog.lastSeenAt) {
    return (
      <Row style={styles.lastSeen}>
        <Fact icon="eye" colour="missing" text={t('dog.lastSeen', { ago: ago(dog.lastSeenAt) })} />
      </Row>
    );
  }
  if (dog.status !== 'active') return null;
  // The button is on the left, where the floating Tag button never covers it.
  return (
    <Row gap="md" style={styles.care}>
      <Button
        small
        look="secondary"
        icon="restaurant"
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
    minHeight: size.circle,
    paddingHorizontal: space.lg,
    backgroundColor: colours.missingSoft,
  },
  care: { paddingHorizontal: space.lg, paddingBottom: space.md },
}));
