import { PAGE_SIZE } from '@kapitaso/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { space } from '@/design/tokens';
import { inFeedOrder, type Headcount } from '@/domain/map/packs';
import { useCountedDogs } from '@/hooks/map/useCountedDogs';

import { PinRow } from './PinRow';

interface DogsProps {
  headcount: Headcount;
  onOpen: (dogId: string) => void;
}

function FewDogs({ headcount, onOpen }: DogsProps): ReactElement {
  return (
    <Column gap="sm">
      {inFeedOrder(headcount.pins).map((pin) => (
        <PinRow key={pin.id} pin={pin} onPress={() => onOpen(pin.id)} />
      ))}
    </Column>
  );
}

function ManyDogs({ headcount, onOpen }: DogsProps): ReactElement {
  const { t } = useTranslation();
  const { dogs, query } = useCountedDogs(headcount);
  return (
    <PagedList
      query={query}
      data={dogs}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={{ paddingHorizontal: space.lg, paddingVertical: space.xs }}>
          <PinRow pin={item} onPress={() => onOpen(item.id)} />
        </View>
      )}
      empty={<EmptyState picture="street" title={t('map.empty')} body={t('map.emptyBody')} />}
    />
  );
}

/** The dogs behind a count, as a list. */
export function HeadcountSheet({
  onClose,
  ...dogs
}: DogsProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { count, pins } = dogs.headcount;
  const needsPages = count > Math.min(pins.length, PAGE_SIZE);
  return (
    <Sheet title={t('map.listTitle', { count })} tall={needsPages} onClose={onClose}>
      {needsPages ? <ManyDogs {...dogs} /> : <FewDogs {...dogs} />}
    </Sheet>
  );
}
