import type { Dog } from '@kapitaso/contract/dogs';

import type { OutboxItem } from '@/domain/outbox/items';
import { dogWithPending, pendingProfile, type MaybePending } from '@/domain/outbox/pending';

export const FEED_FILTERS = ['all', 'barangay', 'followed'] as const;
export type FeedFilter = (typeof FEED_FILTERS)[number];

export interface FeedScope {
  barangay?: string;
  followed?: boolean;
}

export function scopeOf(filter: FeedFilter, homeCode: string | undefined): FeedScope {
  return { all: {}, barangay: { barangay: homeCode }, followed: { followed: true } }[filter];
}

/** Puts a new dog where the server will: a missing pet first, a stray ahead of the other strays. */
export function placeNewDog<Shown extends Dog>(
  dogs: Shown[],
  dog: Shown,
  scope: FeedScope,
): Shown[] {
  const belongs = !scope.followed && (scope.barangay ?? dog.barangayCode) === dog.barangayCode;
  if (!belongs || dogs.some(({ id }) => id === dog.id)) return dogs;
  const ahead =
    dog.status === 'missing' ? 0 : dogs.filter(({ status }) => status === 'missing').length;
  return [...dogs.slice(0, ahead), dog, ...dogs.slice(ahead)];
}

export function feedWithPending(
  sent: Dog[],
  outbox: OutboxItem[],
  scope: FeedScope,
): MaybePending<Dog>[] {
  return outbox
    .filter((item) => item.kind === 'dog')
    .reduce((dogs, item) => placeNewDog(dogs, pendingProfile(item), scope), sent)
    .map((dog) => dogWithPending(dog, outbox));
}
