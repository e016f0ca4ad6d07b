import type { Dog, Profile } from '@kapitaso/contract/dogs';
import type { Memorial } from '@kapitaso/contract/memorials';
import type {
  Query,
  QueryFilters,
  QueryFunction,
  QueryFunctionContext,
} from '@tanstack/react-query';

import { isRefusal } from '@/domain/failures';
import { placeNewDog, type FeedScope } from '@/domain/feed';
import { isOnTheMap } from '@/domain/map/mapMarkers';
import { isPaged, itemsOf, type Pages } from '@/domain/pages';
import { forgetDownloadedPhotos } from '@/platform/photos/downloads';
import { fetchProfile } from '@/services/dogs';

import { amendLists, amendReplies } from './amend';
import { replies } from './client';
import { keys } from './keys';
import { unpinDog } from './maps';

const LIVE_PAGES = 10;

const isShallow = ({ state: { data } }: Query): boolean =>
  !isPaged(data) || data.pages.length <= LIVE_PAGES;

// Cards are changed where they stand. Refetching the feed would reorder it under the reader.
function amendCard(dogId: string, change: (card: Dog) => Dog | null): void {
  amendLists<Dog>(keys.feed, (dogs) =>
    dogs.flatMap((dog) => (dog.id === dogId ? (change(dog) ?? []) : dog)),
  );
}

/** Changes what a dog's card and its profile both show. */
export function amendDog(dogId: string, change: <Shown extends Dog>(dog: Shown) => Shown): void {
  amendCard(dogId, change);
  amendReplies<Profile>(keys.profile(dogId), change);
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
  amendCard(dogId, () => null);
  unpinDog(dogId);
  amendLists<Memorial>(keys.memorialLists, (memorials) =>
    memorials.filter(({ dog }) => dog.id !== dogId),
  );
  for (const query of replies.getQueryCache().findAll({ queryKey: keys.dog(dogId) }))
    query.setState({ data: undefined });
  const mentionsDog = ({ state }: Query): boolean =>
    JSON.stringify(state.data ?? null).includes(dogId);
  replies.removeQueries({ queryKey: keys.dogLists, type: 'inactive', predicate: mentionsDog });
  for (const queryKey of [keys.dogLists, keys.inbox])
    void replies.invalidateQueries({ queryKey, predicate: mentionsDog });
}

async function loadProfile(dogId: string, request: QueryFunctionContext): Promise<Profile> {
  try {
    const profile = await fetchProfile(dogId);
    // A request that was given up for a newer one may still be the last to be answered.
    if (request.signal.aborted) return profile;
    const { status } = profile;
    amendCard(dogId, () => (status === 'deceased' || status === 'hidden' ? null : profile));
    if (!isOnTheMap(status)) unpinDog(dogId);
    return profile;
  } catch (error) {
    if (isRefusal(error, 'notFound')) forgetDog(dogId);
    throw error;
  }
}

export function profileQuery(dogId: string): {
  queryKey: string[];
  queryFn: QueryFunction<Profile>;
} {
  return { queryKey: keys.profile(dogId), queryFn: (request) => loadProfile(dogId, request) };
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
export const catchUpOnDog = (dogId: string): Promise<void> => refreshDog(dogId, isShallow);

/** Call when a dog's events stop being heard: what is held of it may be out of date from now on. */
export function loseSightOf(dogId: string): void {
  void replies.invalidateQueries({ queryKey: keys.dog(dogId), refetchType: 'none' });
}

/** Call when they are heard again. */
export function regainSightOf(dogId: string): void {
  void replies.refetchQueries(
    { queryKey: keys.dog(dogId), type: 'active', stale: true, predicate: isShallow },
    { cancelRefetch: false },
  );
}

// What the server has just accepted goes straight into the cache, so that it never blinks out
// between leaving the outbox and the next fetch, which on patchy data may be long in coming.

export function rememberNewDog(profile: Profile): void {
  replies.setQueryData(keys.profile(profile.id), profile);
  amendLists<Dog>(keys.feed, (dogs, page, [, scope]) =>
    page === 0 ? placeNewDog(dogs, profile, scope as FeedScope) : dogs,
  );
}

export function amendProfile(dogId: string, change: Partial<Profile>): void {
  replies.setQueryData<Profile>(keys.profile(dogId), (dog) => dog && { ...dog, ...change });
  void refreshDog(dogId);
}
