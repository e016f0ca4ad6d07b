import type { Profile } from '@kapitaso/contract/dogs';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { DogPhotoViewer } from '@/components/dog/DogPhotoViewer';
import { FilterChips } from '@/components/ui/FilterChips';
import { PagedList } from '@/components/ui/PagedList';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/design/tokens';
import {
  TIMELINE_FILTERS,
  type Entry,
  type TimelineFilter,
  type TimelineRow,
} from '@/domain/timeline';
import { useTimeline } from '@/hooks/activity/useTimeline';
import { useTimeWords } from '@/hooks/useTimeWords';

import { EntryCard } from './EntryCard';
import { EntryMenu } from './EntryMenu';
import { FeedingRunCard } from './FeedingRunCard';

interface TimelineProps extends Pick<ScrollViewProps, 'onScroll'> {
  dog: Profile;
  /** Scrolls with the list, above its heading. */
  children: ReactNode;
}

export function Timeline({ dog, onScroll, children }: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const { day } = useTimeWords();
  const [filter, setFilter] = useState<TimelineFilter>('all');
  const { rows, query, unfold, refresh } = useTimeline(dog.id, filter);
  // Held here, since the list recycles its rows.
  const [menuFor, setMenuFor] = useState<Entry | null>(null);
  const [viewing, setViewing] = useState<{ entry: Entry; index: number } | null>(null);

  function contentOf(row: TimelineRow): ReactElement {
    if (row.kind === 'day')
      return (
        <Text variant="overline" colour="muted" style={styles.day}>
          {day(row.at)}
        </Text>
      );
    if (row.kind === 'run') return <FeedingRunCard run={row} onUnfold={() => unfold(row)} />;
    const { entry } = row;
    return (
      <EntryCard
        entry={entry}
        dogKind={dog.kind}
        onOptions={() => setMenuFor(entry)}
        onPhoto={(index) => setViewing({ entry, index })}
      />
    );
  }

  return (
    <>
      <PagedList
        query={query}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <View style={styles.row}>{contentOf(item)}</View>}
        onScroll={onScroll}
        onRefresh={refresh}
        empty={
          <Text colour="muted" centred style={styles.empty}>
            {t(`activity.empty.${filter}`)}
          </Text>
        }
        ListHeaderComponent={
          <>
            {children}
            <View style={styles.row}>
              <Section title={t('activity.title')}>
                <FilterChips
                  label={t('activity.filter')}
                  choices={TIMELINE_FILTERS}
                  chosen={filter}
                  labelOf={(choice) => t(`activity.filters.${choice}`)}
                  onChoose={setFilter}
                />
              </Section>
            </View>
          </>
        }
      />
      {menuFor && <EntryMenu dog={dog} entry={menuFor} onClose={() => setMenuFor(null)} />}
      {viewing && (
        <DogPhotoViewer
          dogId={dog.id}
          photos={viewing.entry.photoKeys}
          startAt={viewing.index}
          guarded={viewing.entry.withMe}
          onClose={() => setViewing(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  day: { paddingTop: space.sm },
  empty: { padding: space.xl },
});
