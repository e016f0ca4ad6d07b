import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { space } from '@/design/tokens';

import { AwaitingReply } from './AwaitingReply';
import { Button } from './Button';
import { Spinner } from './Spinner';
import { Column } from './Stack';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  query: UseInfiniteQueryResult;
  empty: ReactElement;
  withPhotos?: boolean;
  /** Room to leave below the last row. */
  clearance?: number;
  onRefresh?: () => Promise<unknown>;
}

/** A recycling list over a paged query, with its loading, empty, failed and offline states. */
export function PagedList<Item>({
  query,
  empty,
  withPhotos,
  clearance = space.lg,
  onRefresh = query.refetch,
  ...rest
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [pulled, setPulled] = useState(false);
  const loadMore = (): void => void query.fetchNextPage();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // It would hold the old first row in view, and so hide each new one above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true);
        void onRefresh().finally(() => setPulled(false));
      }}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && loadMore()}
      onEndReachedThreshold={1}
      ListEmptyComponent={
        query.data || !query.isEnabled ? (
          empty
        ) : (
          <AwaitingReply query={query} withPhoto={withPhotos} />
        )
      }
      ListFooterComponent={
        <Column style={{ paddingBottom: clearance }}>
          {query.isFetchingNextPage ? (
            <Spinner />
          ) : (
            query.isFetchNextPageError && (
              <Button small look="quiet" label={t('common.moreFailed')} onPress={loadMore} />
            )
          )}
        </Column>
      }
      {...rest}
    />
  );
}
