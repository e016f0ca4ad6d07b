import type { Profile } from '@kapitaso/contract/dogs';
import type { Remembrance } from '@kapitaso/contract/memorials';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';

import { SignalStrip } from '@/components/frame/SignalStrip';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { PinnedBar } from '@/components/ui/PinnedBar';
import { Text } from '@/components/ui/Text';
import { space } from '@/design/tokens';
import { useRemembrances } from '@/hooks/alaala/useRemembrances';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import { Passage } from './Passage';
import { RemembranceCard } from './RemembranceCard';
import { RemembranceOptions } from './RemembranceOptions';
import { RemembranceSheet } from './RemembranceSheet';

/** The top bar and this list's heading. */
const ROOM_ABOVE_NEWEST = 160;

interface RemembrancesProps extends Pick<ScrollViewProps, 'onScroll'> {
  dog: Profile;
  /** Scrolls with the list, above its heading. */
  children: ReactNode;
}

export function Remembrances({ dog, onScroll, children }: RemembrancesProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Remembrance>>(null);
  const still = useReducedMotion();
  const { remembrances, query, refresh } = useRemembrances(dog.id);
  const [writing, setWriting] = useState(false);
  const [chosen, setChosen] = useState<Remembrance | null>(null);

  function showNewest(): void {
    list.current?.scrollToOffset({
      offset: list.current.getFirstItemOffset() - ROOM_ABOVE_NEWEST,
      animated: !still,
    });
  }

  return (
    <>
      <PagedList
        ref={list}
        query={query}
        data={remembrances}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RemembranceCard remembrance={item} onOptions={() => setChosen(item)} />
        )}
        onScroll={onScroll}
        onRefresh={refresh}
        ListHeaderComponent={
          <>
            {children}
            <Passage title={t('alaala.remembrances.title')} />
          </>
        }
        empty={
          <Text
            colour="muted"
            centred
            style={{ paddingHorizontal: space.xxl, paddingBottom: space.xxl }}
          >
            {t('alaala.remembrances.empty')}
          </Text>
        }
      />
      <SignalStrip />
      <PinnedBar>
        <Button
          icon="heart"
          label={t('alaala.remembrances.write')}
          onPress={() => setWriting(true)}
        />
      </PinnedBar>
      {writing && (
        <RemembranceSheet
          dog={dog}
          onLeft={() => requestAnimationFrame(showNewest)}
          onClose={() => setWriting(false)}
        />
      )}
      {chosen && (
        <RemembranceOptions dog={dog} remembrance={chosen} onClose={() => setChosen(null)} />
      )}
    </>
  );
}
