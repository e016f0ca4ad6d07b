import type { Profile } from '@kapitaso/contract/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConditionBadges } from '@/components/dog/ConditionBadges';
import { useLastFed } from '@/components/dog/LastFed';
import { Marks } from '@/components/dog/Marks';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTimeWords } from '@/hooks/useTimeWords';
import { placeName } from '@/i18n/placeWords';

/** What a neighbour who stands before the dog asks first: is this the one, and is it fed? */
export function StrayToday({ dog }: { dog: Profile }): ReactElement {
  const { t } = useTranslation();
  const { date } = useTimeWords();
  const fed = useLastFed(dog.lastFedAt);
  return (
    <Column gap="md">
      <Notice
        tone={fed.recent ? 'good' : 'neutral'}
        icon="bowl"
        title={fed.text}
        text={placeName(dog)}
      >
        <Text variant="caption" colour="muted">
          {t('profile.knownSince', { date: date(dog.createdAt) })}
        </Text>
      </Notice>
      <ConditionBadges conditions={dog.conditions} />
      <Marks marks={dog.marks} />
    </Column>
  );
}
