import type { Dog } from '@kapitaso/contract/dogs';

import { placeNewDog } from '@/domain/feed';

import { write } from './api';
import { amendLists } from './cache/amend';
import { replies } from './cache/client';
import { amendProfile } from './cache/dogs';
import { keys } from './cache/keys';
import { dogPath } from './dogs';

const FOLLOWED_FEED = { queryKey: [...keys.feed, { followed: true }] };

/** Tells the server, then brings the profile and the Followed feed up to date without waiting. */
export async function setFollowing(dog: Dog, following: boolean): Promise<void> {
  await write(following ? 'PUT' : 'DELETE', `${dogPath(dog.id)}/follow`);
  amendProfile(dog.id, { following });
  await replies.cancelQueries(FOLLOWED_FEED);
  amendLists<Dog>(FOLLOWED_FEED.queryKey, (dogs, page) => {
    const others = dogs.filter(({ id }) => id !== dog.id);
    return following && page === 0 ? placeNewDog(others, dog, {}) : others;
  });
  void replies.invalidateQueries(FOLLOWED_FEED);
}
