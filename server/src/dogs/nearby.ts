import type { NearbyDog, NearbyDogs } from '@kapitaso/contract/dogs';
import { distanceM, type Point } from '@kapitaso/contract/geo';
import { DUPLICATE_RADIUS_M, LOOK_ALIKE_RULES, PAGE_SIZE } from '@kapitaso/contract/limits';
import type { CoatColour } from '@kapitaso/contract/vocabulary';

import type { Caller } from '../accounts/callers';
import type { Context } from '../context';
import { toDog } from './card';
import { selectDogsAround, type NearbySearch } from './nearbyQuery';

type Subject = Point & { colours?: CoatColour[] };

async function findNearby(
  ctx: Context,
  viewer: Caller | null,
  search: NearbySearch,
): Promise<NearbyDog[]> {
  const now = ctx.clock.now();
  const rows = await selectDogsAround(ctx.db, search);
  return rows
    .map((row) => ({ row, metres: distanceM(search.around, row) }))
    .filter(({ metres }) => metres <= search.radiusM)
    .sort((one, other) => one.metres - other.metres)
    .slice(0, PAGE_SIZE)
    .map(({ row, metres }) => ({ ...toDog(row, viewer, now), distanceM: Math.round(metres) }));
}

export function findLookAlikes(
  ctx: Context,
  viewer: Caller | null,
  subject: Subject,
  among: 'strays' | 'missingPets',
): Promise<NearbyDog[]> {
  return findNearby(ctx, viewer, {
    around: subject,
    radiusM: LOOK_ALIKE_RULES.radiusM,
    among,
    colours: subject.colours ?? [],
    orColourless: false,
  });
}

/** The dogs that one about to be tagged might already be. */
export async function checkForDuplicates(
  ctx: Context,
  viewer: Caller | null,
  subject: Subject,
): Promise<NearbyDogs> {
  const [items, missingPets] = await Promise.all([
    findNearby(ctx, viewer, {
      around: subject,
      radiusM: DUPLICATE_RADIUS_M,
      among: 'all',
      colours: subject.colours ?? [],
      orColourless: true,
    }),
    findLookAlikes(ctx, viewer, subject, 'missingPets'),
  ]);
  return { items, lookAlikes: missingPets.filter((pet) => !items.some(({ id }) => id === pet.id)) };
}
