import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { space } from '@/design/tokens';

interface ShelfProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor'
> {
  query: UseInfiniteQueryResult;
}

const Gap = (): ReactElement => <View style={{ width: space.md }} />;

/** A paged row that scrolls sideways, from one edge of the screen to the other. */
export function Shelf<Item>({ query, ...list }: ShelfProps<Item>): ReactElement {
  return (
    <View>
      <FlashList
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: space.lg }}
        ItemSeparatorComponent={Gap}
        onEndReached={() =>
          query.hasNextPage && !query.isFetchingNextPage && void query.fetchNextPage()
        }
        onEndReachedThreshold={1}
        {...list}
      />
    </View>
  );
}
