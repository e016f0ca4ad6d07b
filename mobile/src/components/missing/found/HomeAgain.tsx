import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useTimeWords } from '@/hooks/useTimeWords';

import { SearchFigures, type FoundPet } from './SearchFigures';

/** Heads the profile of a pet who has been found. */
export function HomeAgain({ dog, foundAt }: FoundPet): ReactElement {
  const { t } = useTranslation();
  const { dayAndClock } = useTimeWords();
  return (
    <>
      <Notice
        tone="good"
        icon="home"
        title={t('missing.found.title', { name: dog.name ?? '' })}
        text={t('missing.found.thanks')}
      >
        <Text variant="caption" colour="muted">
          {dayAndClock(foundAt)}
        </Text>
      </Notice>
      <SearchFigures dog={dog} foundAt={foundAt} />
    </>
  );
}
