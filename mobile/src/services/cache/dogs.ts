import type { Activity } from '@kapitaso/contract/activity';
import type { Dog, Profile } from '@kapitaso/contract/dogs';
import type { QueryFilters } from '@tanstack/react-query';

import { isRefusal } from '@/domain/failures';
import { placeNewDog, type FeedScope } from '@/domain/feed';
import { isPaged, itemsOf, mapPages, type Pages } from '@/domain/pages';
import { forgetDownloadedPhotos } from '@/platform/photos/downloads';
import { fetchProfile } from '@/services/dogs';

import { replies } from './client';
import { keys } from './keys';

const LIVE_PAGES = 10;

// Cards are changed where they stand. Refetching the feed would reorder it under the reader.
function replaceCard(dogId: string, card: Dog | null): void {
  for (const query of replies.getQueryCache().findAll({ queryKey: keys.feed })) {
    const data = mapPages(query.state.data as Pages<Dog> | undefined, (dogs) =>
      dogs.flatMap((dog) => (dog.id === dogId ? (card ?? []) : dog)),
    );
    query.setState({ data });
  }
}

export function feedCardOf(dogId: string): Dog | undefined {
  return replies
    .getQueriesData<Pages<Dog>>({ queryKey: keys.feed })
    .flatMap(([, feed]) => itemsOf(feed, ({ id }) => id))
    .find(({ id }) => id === dogId);
}

/** Drops all that the device holds of a dog that is hidden or withdrawn. */
export function forgetDog(dogId: string): void {
  // Only for a dog that was shown here, since every other photo must then be downloaded again.
  if (feedCardOf(dogId) ?? replies.getQueryData(keys.profile(dogId)))
    forgetDownloadedPhotos().catch(console.warn);
  replaceCard(dogId, null);
  for (const query of replies.getQueryCache().findAll({ queryKey: keys.dog(dogId) }))
    query.setState({ data: undefined });
  const mentionsDog = ({ state }: { state: { data: unknown } }): boolean =>
    JSON.stringify(state.data ?? null).includes(dogId);
  replies.removeQueries({ queryKey: keys.dogLists, type: 'inactive', predicate: mentionsDog });
  void replies.invalidateQueries({ queryKey: keys.dogLists, predicate: mentionsDog });
}

async function loadProfile(dogId: string): Promise<Profile> {
  try {
    const profile = await fetchProfile(dogId);
    replaceCard(
      dogId,
      profile.status === 'deceased' || profile.status === 'hidden' ? null : profile,
    );
    return profile;
  } catch (error) {
    if (isRefusal(error, 'notFound')) forgetDog(dogId);
    throw error;
  }
}

export function profileQuery(dogId: string): {
  queryKey: string[];
  queryFn: () => Promise<Profile>;
} {
  return { queryKey: keys.profile(dogId), queryFn: () => loadProfile(dogId) };
}

/** Call after any change to a dog: refetches what is open of it, and updates its feed card. */
export async function refreshDog(
  dogId: string,
  predicate?: QueryFilters['predicate'],
): Promise<void> {
  const ofDog = { queryKey: keys.dog(dogId), predicate };
  // A first load that is still under way may have been answered before the change.
  await replies.cancelQueries(ofDog);
  await Promise.all([
    replies.invalidateQueries(ofDog),
    replies.invalidateQueries({ queryKey: keys.dogLists }),
    replies.prefetchQuery(profileQuery(dogId)),
  ]);
}

/** For somebody else's change. A reader far down a list is spared refetching its every page. */
export function catchUpOnDog(dogId: string): Promise<void> {
  return refreshDog(
    dogId,
    ({ state: { data } }) => !isPaged(data) || data.pages.length <= LIVE_PAGES,
  );
}

// What the server has just accepted goes straight into the cache, so that it never blinks out
// between leaving the outbox and the next fetch, which on patchy data may be long in coming.

export function rememberNewDog(profile: Profile): void {
  replies.setQueryData(keys.profile(profile.id), profile);
  for (const [key, feed] of replies.getQueriesData<Pages<Dog>>({ queryKey: keys.feed })) {
    const scope = key[1] as FeedScope;
    replies.setQueryData(
      key,
      mapPages(feed, (dogs, page) => (page === 0 ? placeNewDog(dogs, profile, scope) : dogs)),
    );
  }
  void replies
    .cancelQueries({ queryKey: keys.feed })
    .then(() => replies.invalidateQueries({ queryKey: keys.feed }));
}

export function amendProfile(dogId: string, change: Partial<Profile>): void {
  replies.setQueryData<Profile>(keys.profile(dogId), (dog) => dog && { ...dog, ...change });
  void refreshDog(dogId);
}

export function rememberNewEntry(entry: Activity): void {
  const nothingYet = entry.first
    ? { pages: [{ items: [], next: null }], pageParams: [undefined] }
    : undefined;
  replies.setQueryData<Pages<Activity>>(keys.activity(entry.dogId, 'all'), (list) =>
    mapPages(list ?? nothingYet, (entries, page) => (page === 0 ? [entry, ...entries] : entries)),
  );
}
