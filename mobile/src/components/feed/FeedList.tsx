import type { Dog } from '@kapitaso/contract/dogs';
import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused, useScrollToTop } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Column, Row } from '@/components/ui/Stack';
import { corner, shadow, size, space } from '@/design/tokens';
import type { FeedScope } from '@/domain/feed';
import { useDogFeed } from '@/hooks/dogs/useDogFeed';

import { DogCard } from './DogCard';
import { EmptyFeed } from './EmptyFeed';

interface FeedListProps {
  scope: FeedScope;
  filters: ReactNode;
  heading: ReactElement | null;
}

const NEAR_TOP = 40;

const renderCard = ({ item }: { item: Dog }): ReactElement => <DogCard dog={item} />;

export function FeedList({ scope, filters, heading }: FeedListProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Dog>>(null);
  const atTop = useRef(true);
  const { dogs, query, hasNews, refresh } = useDogFeed(scope, () => atTop.current);
  useScrollToTop(list);

  const scrollToTop = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });
  useEffect(scrollToTop, [scope]);

  // No events are heard behind another screen, so catch up where that moves nothing in view.
  const focused = useIsFocused();
  const catchUp = useEffectEvent(() => atTop.current && !query.isFetching && refresh());
  useEffect(() => void (focused && catchUp()), [focused]);

  function showNewest(): void {
    scrollToTop();
    void refresh();
  }

  return (
    <>
      <Row style={styles.controls}>
        {filters}
        <IconButton
          icon="refresh"
          label={t('common.refresh')}
          busy={query.isRefetching}
          onPress={showNewest}
        />
      </Row>
      <Column fill>
        <PagedList
          ref={list}
          query={query}
          data={dogs}
          renderItem={renderCard}
          keyExtractor={({ id }) => id}
          onRefresh={refresh}
          onScroll={({ nativeEvent }) => (atTop.current = nativeEvent.contentOffset.y < NEAR_TOP)}
          ListHeaderComponent={heading}
          empty={<EmptyFeed followed={scope.followed} />}
          clearance={size.floatingClearance}
          withPhotos
        />
        {hasNews && (
          <Button
            small
            icon="arrow-up"
            label={t('feed.newActivity')}
            onPress={showNewest}
            style={styles.news}
          />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: 0,
    justifyContent: 'space-between',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: 6,
  },
  news: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    borderRadius: corner.pill,
    boxShadow: shadow.floating,
  },
});
