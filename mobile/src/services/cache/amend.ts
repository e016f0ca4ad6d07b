import type { QueryKey } from '@tanstack/react-query';

import { firstPages, mapPages, type Pages } from '@/domain/pages';

import { replies } from './client';

/**
 * Changes the replies under a key where they stand, and leaves them as stale as they were. A fetch
 * that is under way would undo the change, so it is made again after it: make it safe to repeat.
 */
export function amendReplies<Data>(
  queryKey: QueryKey,
  change: (data: Data, key: QueryKey) => Data,
): void {
  for (const query of replies.getQueryCache().findAll({ queryKey })) {
    const apply = (): void => {
      const data = query.state.data as Data | undefined;
      if (data) query.setState({ data: change(data, query.queryKey) });
    };
    apply();
    if (query.state.fetchStatus === 'fetching') void query.promise?.then(apply, apply);
  }
}

/** `amendReplies`, a page of items at a time. */
export function amendLists<Item>(
  queryKey: QueryKey,
  change: (items: Item[], pageIndex: number, key: QueryKey) => Item[],
): void {
  amendReplies<Pages<Item>>(queryKey, (list, key) =>
    mapPages(list, (items, pageIndex) => change(items, pageIndex, key)),
  );
}

/** Refetches a list's first page and not every page scrolled to. If that fails, they all stay. */
export async function refetchFromTop(queryKey: QueryKey): Promise<void> {
  const query = replies.getQueryCache().find<Pages<unknown>>({ queryKey });
  const whole = query?.state.data;
  if (whole) query.setState({ data: firstPages(whole, 1) });
  await replies.refetchQueries({ queryKey, exact: true });
  if (whole && query.state.error && query.state.data?.pages[0] === whole.pages[0])
    query.setState({ data: whole });
}
