import type { Memorial } from '@kapitaso/contract/memorials';
import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeHomeButton } from '@/components/place/ChangeHomeButton';
import { HomeBarangaySheet } from '@/components/place/HomeBarangaySheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { PagedList } from '@/components/ui/PagedList';
import { SearchBox } from '@/components/ui/SearchBox';
import { Column } from '@/components/ui/Stack';
import { memorialId } from '@/domain/memorials';
import {
  useLiveMemorials,
  useMemorialList,
  useMemorialSearch,
} from '@/hooks/alaala/useMemorialLists';
import { usePreferences } from '@/stores/preferences';
import { useOwnPets } from '@/stores/private/pets';

import { DogMemorialCard } from './DogMemorialCard';
import { Greeting } from './Greeting';
import { ListHeading } from './ListHeading';
import { RememberedPets } from './RememberedPets';
import { RememberedToday } from './RememberedToday';

const FILTERS = ['all', 'barangay'] as const;
type Filter = (typeof FILTERS)[number];

const renderCard = ({ item }: { item: Memorial }): ReactElement => (
  <DogMemorialCard memorial={item} />
);

export function MemorialWall(): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Memorial>>(null);
  useScrollToTop(list);
  const home = usePreferences((preferences) => preferences.home);
  const [filter, setFilter] = useState<Filter>('all');
  const [askingHome, setAskingHome] = useState(false);
  const [typed, setTyped] = useState('');
  const barangay = filter === 'barangay' ? home : null;
  const searching = typed.trim() !== '';

  const { memorials, query } = useMemorialSearch(barangay?.code, typed);
  const today = useMemorialList({ barangay: barangay?.code, today: true });
  const live = useLiveMemorials(barangay?.code, [...memorials, ...today.memorials]);

  const hasOwnPets = useOwnPets().some(({ farewell }) => farewell);
  const emptyCase = searching ? 'search' : filter;
  const seeAll = {
    look: 'secondary',
    label: t('alaala.empty.seeAll'),
    onPress: () => setFilter('all'),
  } as const;

  const header = (
    <>
      {/* Makes room for the results above the keyboard. */}
      {!searching && <Greeting />}
      <Column gap="xs" pad="lg" style={{ paddingBottom: 0 }}>
        <SearchBox label={t('alaala.search')} value={typed} onChange={setTyped} />
        <FilterChips
          label={t('feed.filter')}
          choices={FILTERS}
          chosen={barangay ? 'barangay' : 'all'}
          labelOf={(choice) => t(`feed.filters.${choice}`)}
          onChoose={(choice) =>
            choice === 'barangay' && !home ? setAskingHome(true) : setFilter(choice)
          }
        />
      </Column>
      {!searching && <RememberedToday memorials={today.memorials} query={today.query} />}
      <RememberedPets search={typed} />
      {barangay ? (
        <ListHeading
          title={t('alaala.from', { barangay: barangay.name })}
          action={<ChangeHomeButton onPress={() => setAskingHome(true)} />}
        />
      ) : (
        (memorials.length > 0 || hasOwnPets) && <ListHeading title={t('alaala.everywhere')} />
      )}
    </>
  );

  return (
    <>
      <PagedList
        ref={list}
        query={query}
        data={memorials}
        renderItem={renderCard}
        keyExtractor={memorialId}
        onRefresh={live.refresh}
        onScroll={({ nativeEvent }) => live.onScrolledTo(nativeEvent.contentOffset.y)}
        ListHeaderComponent={header}
        empty={
          <EmptyState
            picture="remembrance"
            title={t(`alaala.empty.${emptyCase}`)}
            body={t(`alaala.empty.${emptyCase}Body`)}
            action={barangay ? seeAll : undefined}
          />
        }
      />
      {askingHome && (
        <HomeBarangaySheet
          onChosen={() => setFilter('barangay')}
          onClose={() => setAskingHome(false)}
        />
      )}
    </>
  );
}
