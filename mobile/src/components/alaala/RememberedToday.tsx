import type { Memorial } from '@kapitaso/contract/memorials';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { corner, size, space } from '@/design/tokens';
import { memorialId } from '@/domain/memorials';
import { useLifeWords } from '@/hooks/alaala/useLifeWords';
import { openMemorial, type MemorialList } from '@/hooks/alaala/useMemorialLists';
import { useIsManilaToday } from '@/hooks/useTimeWords';

import { Candle } from './Candle';
import { DuskSky } from './DuskSky';
import { ListHeading } from './ListHeading';
import { Niche } from './Niche';
import { Shelf } from './Shelf';

function Vigil({ memorial, width }: { memorial: Memorial; width: number }): ReactElement {
  const { t } = useTranslation();
  const { name, photo, dates } = useLifeWords().ofDog(memorial);
  return (
    <Touchable onPress={() => openMemorial(memorial.dog.id)} style={{ width, flexGrow: 1 }}>
      <DuskSky style={{ flexGrow: 1, borderRadius: corner.card, justifyContent: 'center' }}>
        <Row gap="md" pad="md" style={{ paddingRight: space.xs }}>
          <Niche photo={photo} width={68} />
          <Column fill style={{ gap: 2 }}>
            {memorial.occasion && (
              <Text variant="overline" colour="accent">
                {t(`alaala.occasions.${memorial.occasion}`)}
              </Text>
            )}
            <Text variant="heading" colour="onPhoto" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" colour="onPhoto">
              {dates.at(-1)}
            </Text>
          </Column>
          <Candle lit scale={0.6} />
        </Row>
      </DuskSky>
    </Touchable>
  );
}

/** Dogs on their 40th day or an anniversary, and all of them at Undas. */
export function RememberedToday({ memorials, query }: MemorialList): ReactElement | null {
  const { t } = useTranslation();
  const column = Math.min(useWindowDimensions().width, size.column) - 2 * space.lg;
  const isCurrent = useIsManilaToday(query.dataUpdatedAt);
  if (memorials.length === 0 || !isCurrent) return null;
  // The edge of the next card shows that there are more.
  const width = memorials.length > 1 ? column - space.lg : column;
  return (
    <Column role="region" aria-label={t('alaala.today')} style={{ paddingBottom: space.md }}>
      <ListHeading title={t('alaala.today')} />
      <Shelf
        query={query}
        data={memorials}
        keyExtractor={memorialId}
        renderItem={({ item }) => <Vigil memorial={item} width={width} />}
      />
    </Column>
  );
}
