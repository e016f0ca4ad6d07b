import type { DogEvent } from '@kapitaso/contract/realtime';
import type { ActivityType } from '@kapitaso/contract/vocabulary';

import type { Context } from '../context';
import { selectDogState, type DogPlace } from '../dogs/queries';

// Keeps one broadcast within a notification's size, however far a trail has been made to wander.
const MOST_BARANGAYS = 400;

function announce(ctx: Context, event: DogEvent, places: DogPlace[]): void {
  const points = places.map(({ lat, lng }) => ({ lat, lng }));
  const codes = new Set([
    ...places.map((place) => place.barangayCode),
    ...places.flatMap((place) => place.trailBarangays),
  ]);
  const barangays = [...codes].slice(0, MOST_BARANGAYS);
  ctx.db.afterCommit(() => ctx.broadcast({ event, points, barangays }));
}

/** Call it after a change, with the dog as it was: watchers of both places then hear of a move. */
export async function announceDog(ctx: Context, before: DogPlace): Promise<void> {
  const dog = await selectDogState(ctx.db, before.id);
  if (dog) announce(ctx, { type: 'dog.updated', dogId: dog.id, status: dog.status }, [before, dog]);
}

/** `places` are where the dog was and, if the entry moved it, where it is. */
export function announceEntry(
  ctx: Context,
  { id, dogId, type }: { id: string; dogId: string; type: ActivityType },
  ...places: DogPlace[]
): void {
  announce(ctx, { type: 'activity.created', dogId, activityId: id, activityType: type }, places);
}
