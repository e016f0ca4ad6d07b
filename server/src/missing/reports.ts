import type { OwnReport, Profile } from '@kapitaso/contract/dogs';
import type { Page } from '@kapitaso/contract/fields';

import type { Caller } from '../accounts/callers';
import { logLifeEvent } from '../activity/logging';
import { emptyLaterEntries } from '../activity/queries';
import type { Context } from '../context';
import { toDog } from '../dogs/card';
import { requireOwner, requireVisible, withLockedDog } from '../dogs/guards';
import { profileAfterWrite } from '../dogs/profile';
import { setMilestone } from '../dogs/queries';
import { selectFollowerIds } from '../follows/queries';
import { detachAllPhotos } from '../media/photos';
import { raiseAlert } from '../notifications/alerts';
import { announceDog } from '../realtime/announce';
import { Refusal } from '../refusal';
import { markWithdrawn, selectOpenReportIds, selectOwnReports, selectSighterIds } from './queries';

export async function listOwnReports(ctx: Context, owner: Caller): Promise<Page<OwnReport>> {
  const rows = await selectOwnReports(ctx.db, owner.id);
  const now = ctx.clock.now();
  const items = rows.map((row) => ({ ...toDog(row, owner, now), ownerPetId: row.ownerPetId }));
  return { items, next: null };
}

export async function markFound(ctx: Context, caller: Caller, id: string): Promise<Profile> {
  await withLockedDog(ctx, id, async (tx, pet) => {
    requireOwner(requireVisible(pet), caller);
    if (pet.status === 'found') return;
    if (pet.status === 'deceased') throw new Refusal('dogDeceased');

    const at = tx.clock.now();
    await logLifeEvent(tx, pet, 'found', { at });
    await setMilestone(tx.db, id, 'found', at);

    const searchers = [
      ...(await selectSighterIds(tx.db, id)),
      ...(await selectFollowerIds(tx.db, id)),
    ];
    const others = searchers.filter((userId) => userId !== caller.id);
    await raiseAlert(tx, others, id, { kind: 'found', name: pet.name });
    await announceDog(tx, pet);
  });
  return profileAfterWrite(ctx, caller, id);
}

/** For good. The owner can also withdraw a report that a moderator has hidden. */
export function withdrawReport(ctx: Context, caller: Caller, id: string): Promise<void> {
  return withLockedDog(ctx, id, async (tx, pet) => {
    requireOwner(pet.createdBy === caller.id ? pet : requireVisible(pet), caller);
    if (pet.isWithdrawn) return;

    await markWithdrawn(tx.db, id, tx.clock.now());
    await emptyLaterEntries(tx.db, id, tx.clock.now());
    await detachAllPhotos(tx, id);
    await announceDog(tx, pet);
  });
}

export async function withdrawOpenReports(tx: Context, owner: Caller): Promise<void> {
  for (const id of await selectOpenReportIds(tx.db, owner.id)) await withdrawReport(tx, owner, id);
}
