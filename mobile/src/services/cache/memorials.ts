import type { Profile } from '@kapitaso/contract/dogs';
import type { DeathStanding, FullMemorial, Remembrance } from '@kapitaso/contract/memorials';

import { leadWith } from '@/domain/pages';
import { fetchMemorial } from '@/services/memorials';

import { amendLists } from './amend';
import { replies } from './client';
import { keys } from './keys';

export const remembrancesKey = (dogId: string): string[] => [...keys.dog(dogId), 'remembrances'];

export function memorialQuery(dogId: string): {
  queryKey: string[];
  queryFn: () => Promise<FullMemorial>;
} {
  return { queryKey: [...keys.dog(dogId), 'memorial'], queryFn: () => fetchMemorial(dogId) };
}

// A write's own reply is shown at once, since on patchy data the refetch after it may fail.

export function keepStanding(dogId: string, { status, confirmations }: DeathStanding): void {
  replies.setQueryData<Profile>(
    keys.profile(dogId),
    (dog) => dog && { ...dog, status, deathReports: { confirmations, mine: true } },
  );
}

export function amendMemorial(dogId: string, change: Partial<FullMemorial>): void {
  replies.setQueryData<FullMemorial>(
    memorialQuery(dogId).queryKey,
    (memorial) => memorial && { ...memorial, ...change },
  );
}

export function keepRemembrance(dogId: string, added: Remembrance): void {
  amendLists(remembrancesKey(dogId), leadWith(added));
}

export function dropRemembrance(dogId: string, messageId: string): void {
  amendLists<Remembrance>(remembrancesKey(dogId), (items) =>
    items.filter(({ id }) => id !== messageId),
  );
}

/** Call on the way from a card to its memorial. */
export function expectMemorial(dogId: string): void {
  const queryKey = keys.profile(dogId);
  // A profile saved while the dog lived would turn the reader away from the memorial.
  if (replies.getQueryData<Profile>(queryKey)?.status !== 'deceased')
    replies.removeQueries({ queryKey });
  void replies.prefetchQuery(memorialQuery(dogId));
}
