import type { Profile } from '@kapitaso/contract/dogs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/design/theme';
import { corner, space } from '@/design/tokens';
import { useFinderReports } from '@/hooks/missing/useMissingPet';
import { useTimeWords } from '@/hooks/useTimeWords';

import { FinderCard } from './FinderCard';

/** "Safe with me", as the owner sees it. One report is open at a time, so there is one map. */
export function FinderReports({ dog }: { dog: Profile }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dayAndClock } = useTimeWords();
  const reports = useFinderReports(dog.id);
  const [chosenId, setChosenId] = useState<string>();
  const open = reports.find(({ id }) => id === chosenId) ?? reports[0];
  if (!open) return null;

  return (
    <Column role="region" aria-label={t('activity.withMe')} gap="sm" pad="sm" style={styles.panel}>
      <Row style={styles.heading}>
        <Icon name="home" colour="good" />
        <Text role="heading" variant="subheading" colour="good" fill>
          {t('missing.finder.title', { name: dog.name ?? '' })}
        </Text>
      </Row>
      <FinderCard key={open.id} dog={dog} report={open} />
      <Notice
        tone="accent"
        icon="warning"
        title={t('missing.finder.scamTitle')}
        text={t('missing.finder.scamBody')}
      />
      {reports.length > 1 && (
        <RowGroup>
          {reports
            .filter((report) => report !== open)
            .map(({ id, barangay, at }) => (
              <ListRow
                key={id}
                icon="home"
                tone="good"
                title={t('missing.finder.another')}
                subtitle={`${barangay} · ${dayAndClock(at)}`}
                onPress={() => setChosenId(id)}
              />
            ))}
        </RowGroup>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  panel: {
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: colours.good,
    backgroundColor: colours.goodSoft,
  },
  heading: { padding: space.sm },
}));
