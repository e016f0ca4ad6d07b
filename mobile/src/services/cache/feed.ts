import type { Dog } from '@kapitaso/contract/dogs';
import type { Page } from '@kapitaso/contract/fields';

import type { FeedScope } from '@/domain/feed';
import { paging } from '@/domain/pages';
import { fetchFeed } from '@/services/dogs';

import { keys } from './keys';

type FeedQuery = typeof paging & {
  queryKey: unknown[];
  queryFn: (context: { pageParam?: string }) => Promise<Page<Dog>>;
};

export function feedQuery(scope: FeedScope): FeedQuery {
  return {
    ...paging,
    queryKey: [...keys.feed, scope],
    queryFn: ({ pageParam }) => fetchFeed(scope, pageParam),
  };
}
