import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { space } from '@/design/tokens';
import { itemsOf, type Pages } from '@/domain/pages';

export const MODERATION_VIEWS = ['open', 'hidden', 'log'] as const;
export type ModerationView = (typeof MODERATION_VIEWS)[number];

interface ModerationListProps<Item> {
  view: ModerationView;
  query: UseInfiniteQueryResult<Pages<Item>>;
  idOf: (item: Item) => string;
  children: (item: Item) => ReactElement;
}

export function ModerationList<Item>({
  view,
  query,
  idOf,
  children,
}: ModerationListProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={query}
      data={itemsOf(query.data, idOf)}
      keyExtractor={idOf}
      renderItem={({ item }) => (
        <View style={{ paddingHorizontal: space.lg, paddingBottom: space.md }}>
          {children(item)}
        </View>
      )}
      empty={
        <EmptyState
          picture="allClear"
          title={t(`moderation.empty.${view}`)}
          body={t(`moderation.emptyBody.${view}`)}
        />
      }
    />
  );
}
