import type { NearbyDog } from '@kapitaso/contract/dogs';
import type { Page } from '@kapitaso/contract/fields';
import { manilaDate } from '@kapitaso/contract/manila';

import type { Caller } from '../accounts/callers';
import type { Context } from '../context';
import { findVisibleDog, requireOwner } from '../dogs/guards';
import { findLookAlikes } from '../dogs/nearby';
import type { DogState } from '../dogs/queries';
import { raiseAlert } from '../notifications/alerts';
import { barangayOf } from '../places/barangays';
import { claimLookAlikeAlert } from './queries';

/** The strays around where a missing pet was last seen that share a colour with it. */
export async function listLookAlikes(
  ctx: Context,
  caller: Caller,
  petId: string,
): Promise<Page<NearbyDog>> {
  const pet = await findVisibleDog(ctx, petId, null);
  requireOwner(pet, caller);
  const items = pet.status === 'missing' ? await findLookAlikes(ctx, caller, pet, 'strays') : [];
  return { items, next: null };
}

export async function alertOwnersOfLookAlike(tx: Context, stray: DogState): Promise<void> {
  if (stray.colours.length === 0) return;
  const pets = await findLookAlikes(tx, null, stray, 'missingPets');
  const today = manilaDate(tx.clock.now());
  const barangay = barangayOf(stray.barangayCode).name;

  // In one order for every tagger, so that two never wait for each other's tallies.
  for (const pet of pets.toSorted((one, other) => one.id.localeCompare(other.id))) {
    const owner = await claimLookAlikeAlert(tx.db, pet.id, stray.createdBy, today);
    await raiseAlert(tx, owner, stray.id, { kind: 'lookAlike', name: pet.name, barangay });
  }
}
