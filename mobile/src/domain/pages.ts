import type { Page } from '@kapitaso/contract/fields';
import type { InfiniteData } from '@tanstack/react-query';

export type Pages<Item> = InfiniteData<Page<Item>>;

/** Spread into `useInfiniteQuery` for any list that the API pages. */
export const paging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ next }: { next: string | null }): string | null => next,
};

/** A record that moved while the reader paged may come twice; its first place stands. */
export function itemsOf<Item>(data: Pages<Item> | undefined, idOf: (item: Item) => string): Item[] {
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(items.map((item) => [idOf(item), item])).values()];
}

export function mapPages<Item>(
  data: Pages<Item>,
  change: (items: Item[], pageIndex: number) => Item[],
): Pages<Item> {
  return {
    ...data,
    pages: data.pages.map((page, index) => ({ ...page, items: change(page.items, index) })),
  };
}

/** For `mapPages`: puts a record at the head of a list, unless it is there already. */
export function leadWith<Item extends { id: string }>(
  added: Item,
): (items: Item[], pageIndex: number) => Item[] {
  return (items, pageIndex) =>
    pageIndex > 0 || items.some(({ id }) => id === added.id) ? items : [added, ...items];
}

export function firstPages<Data>(data: InfiniteData<Data>, count: number): InfiniteData<Data> {
  return { pages: data.pages.slice(0, count), pageParams: data.pageParams.slice(0, count) };
}

export function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

const PAGES_KEPT = 2;

/** What is worth keeping of a reply that nobody is reading. */
export function withoutDeepPages(data: unknown): unknown {
  return isPaged(data) && data.pages.length > PAGES_KEPT ? firstPages(data, PAGES_KEPT) : data;
}
