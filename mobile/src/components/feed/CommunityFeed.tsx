import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeHomeButton } from '@/components/place/ChangeHomeButton';
import { HomeBarangaySheet } from '@/components/place/HomeBarangaySheet';
import { Fact } from '@/components/ui/Fact';
import { FilterChips } from '@/components/ui/FilterChips';
import { Row } from '@/components/ui/Stack';
import { space } from '@/design/tokens';
import { FEED_FILTERS, scopeOf, type FeedFilter } from '@/domain/feed';
import { placeName } from '@/i18n/placeWords';
import { prefer, usePreferences } from '@/stores/preferences';

import { FeedList } from './FeedList';

export function CommunityFeed(): ReactElement {
  const { t } = useTranslation();
  const filter = usePreferences(({ feedFilter }) => feedFilter);
  const home = usePreferences((preferences) => preferences.home);
  const [askingHome, setAskingHome] = useState(false);
  const homeCode = home?.code;
  const scope = useMemo(() => scopeOf(filter, homeCode), [filter, homeCode]);

  const choose = (feedFilter: FeedFilter): void =>
    feedFilter === 'barangay' && !home ? setAskingHome(true) : prefer({ feedFilter });

  const homeRow = home && (
    <Row style={{ justifyContent: 'space-between', paddingLeft: space.lg, paddingRight: space.xs }}>
      <Fact
        icon="location"
        colour="text"
        text={placeName({ barangay: home.name, city: home.city })}
      />
      <ChangeHomeButton onPress={() => setAskingHome(true)} />
    </Row>
  );

  return (
    <>
      <FeedList
        scope={scope}
        heading={filter === 'barangay' ? homeRow : null}
        filters={
          <FilterChips
            label={t('feed.filter')}
            choices={FEED_FILTERS}
            chosen={filter}
            labelOf={(choice) => t(`feed.filters.${choice}`)}
            onChoose={choose}
          />
        }
      />
      {askingHome && (
        <HomeBarangaySheet
          onChosen={() => prefer({ feedFilter: 'barangay' })}
          onClose={() => setAskingHome(false)}
        />
      )}
    </>
  );
}
