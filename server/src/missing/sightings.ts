import type { Caller } from '../accounts/callers';
import { changeEntry, removeEntry } from '../activity/editing';
import type { Context } from '../context';
import { requireOwner } from '../dogs/guards';
import type { DogState } from '../dogs/queries';
import { raiseAlert } from '../notifications/alerts';
import { barangayOf } from '../places/barangays';
import { Refusal } from '../refusal';

export function alertOwnerOfSighting(
  tx: Context,
  pet: DogState,
  sighting: { barangayCode: string; at: Date; withMe: boolean },
): Promise<void> {
  return raiseAlert(tx, [pet.createdBy], pet.id, {
    kind: sighting.withMe ? 'safeWithFinder' : 'sighting',
    name: pet.name,
    barangay: barangayOf(sighting.barangayCode).name,
    at: sighting.at,
  });
}

/** The owner's "Not my dog". */
export function dismissSighting(ctx: Context, caller: Caller, id: string): Promise<void> {
  return changeEntry(ctx, caller, id, async (tx, entry, pet) => {
    requireOwner(pet, caller);
    if (entry.type !== 'sighting') throw new Refusal('invalid', 'This entry is not a sighting.');
    await removeEntry(tx, entry);
  });
}
