import type { Dog, DogCorrection, NearbyDogs, NewDog, Profile } from '@kapitaso/contract/dogs';
import type { Page } from '@kapitaso/contract/fields';
import type { Point } from '@kapitaso/contract/geo';
import type { CoatColour } from '@kapitaso/contract/vocabulary';

import type { FeedScope } from '@/domain/feed';

import { read, write } from './api';

/** An id may come from a link that anyone wrote, so it is escaped. */
export const dogPath = (dogId: string): string => `/dogs/${encodeURIComponent(dogId)}`;

export const fetchFeed = (scope: FeedScope, after?: string): Promise<Page<Dog>> =>
  read('/dogs', { ...scope, after });

export const fetchProfile = (dogId: string): Promise<Profile> => read(dogPath(dogId));

export const fetchNearbyDogs = ({ lat, lng }: Point, colours: CoatColour[]): Promise<NearbyDogs> =>
  read('/dogs/nearby', { lat, lng, colours: colours.join() || undefined });

export const createDog = (dog: NewDog): Promise<Profile> => write('POST', '/dogs', dog);

export const correctDog = (dogId: string, correction: DogCorrection): Promise<Profile> =>
  write('PATCH', dogPath(dogId), correction);
