import type { Point } from '@kapitaso/contract/geo';
import type { Barangay } from '@kapitaso/contract/places';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AwaitingReply } from '@/components/ui/AwaitingReply';
import { Illustration } from '@/components/ui/Illustration';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { SearchBox } from '@/components/ui/SearchBox';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/design/tokens';
import { useBarangaySearch } from '@/hooks/place/useBarangaySearch';

interface BarangayChooserProps {
  near: Point | null;
  /** Offered first, until something is typed. */
  likely: Barangay[];
  onChoose: (barangay: Barangay) => void;
}

export function BarangayChooser({ near, likely, onChoose }: BarangayChooserProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { results, query } = useBarangaySearch(typed, near);
  const searching = typed.trim() !== '';
  const offered: typeof results = searching ? results : [...likely, ...results];
  const shown = [...new Map(offered.map((barangay) => [barangay.code, barangay])).values()];

  return (
    <>
      <Column style={{ paddingHorizontal: space.lg, paddingVertical: space.xs }}>
        <SearchBox label={t('place.search')} value={typed} onChange={setTyped} />
      </Column>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Column pad="lg">
          {shown.length > 0 ? (
            <Section minor title={t(searching ? 'place.results' : 'place.likely')}>
              <RowGroup>
                {shown.map(({ code, name, city, province }) => (
                  <ListRow
                    key={code}
                    icon="location-outline"
                    title={name}
                    subtitle={searching && province ? `${city}, ${province}` : city}
                    onPress={() => onChoose({ code, name, city })}
                  />
                ))}
              </RowGroup>
            </Section>
          ) : (
            query.isSuccess && (
              <Column gap="xl">
                <Text colour="muted" centred>
                  {t(searching ? 'place.noMatch' : 'place.searchHint')}
                </Text>
                <Illustration name={searching ? 'lost' : 'street'} width={220} />
              </Column>
            )
          )}
        </Column>
        {!query.isSuccess && <AwaitingReply query={query} />}
      </ScrollView>
    </>
  );
}
