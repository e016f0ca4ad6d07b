import type { Page } from '@kapitaso/contract/fields';
import type { NewRemembrance, Remembrance } from '@kapitaso/contract/memorials';

import type { Caller } from '../accounts/callers';
import type { Context } from '../context';
import { readCursor, seqCursor, toPage } from '../db/paging';
import { findVisibleDog, isResend, requireAuthor, withLockedDog } from '../dogs/guards';
import { mutedOn, publicText, shownAuthor } from '../dogs/privacy';
import { announceDog } from '../realtime/announce';
import { Refusal } from '../refusal';
import { requireMemorial } from './memorials';
import {
  emptyRemembrance,
  insertRemembrance,
  selectRemembrance,
  selectRemembrances,
  type RemembranceRow,
} from './remembranceQueries';

function toRemembrance(row: RemembranceRow, by: string | null, viewer: Caller | null): Remembrance {
  return { id: row.id, text: row.text ?? '', at: row.at, by, mine: row.createdBy === viewer?.id };
}

export async function listRemembrances(
  ctx: Context,
  viewer: Caller | null,
  dogId: string,
  after?: string,
): Promise<Page<Remembrance>> {
  const dog = await findVisibleDog(ctx, dogId, viewer);
  // Only a moderator gets this far with a hidden dog.
  if (dog.status !== 'hidden') requireMemorial(dog);
  return toPage(
    await selectRemembrances(ctx.db, dogId, mutedOn(dog, viewer), readCursor(seqCursor, after)),
    (row) => toRemembrance(row, shownAuthor(dog, row.by), viewer),
    ({ seq }) => [seq],
  );
}

export function leaveRemembrance(
  ctx: Context,
  caller: Caller,
  dogId: string,
  input: NewRemembrance,
): Promise<Remembrance> {
  return withLockedDog(ctx, dogId, async (tx, dog) => {
    const by = shownAuthor(dog, caller.displayName);
    const stored = await selectRemembrance(tx.db, input.clientId);
    if (isResend(stored, dogId, caller)) return toRemembrance(stored, by, caller);
    requireMemorial(dog);

    const row = {
      id: input.clientId,
      dogId,
      createdBy: caller.id,
      text: publicText(dog, input.text),
      at: tx.clock.now().toISOString(),
    };
    if (!(await insertRemembrance(tx.db, row))) throw new Refusal('idTaken');
    await announceDog(tx, dog);
    return toRemembrance(row, by, caller);
  });
}

export async function deleteOwnRemembrance(
  ctx: Context,
  caller: Caller,
  id: string,
): Promise<void> {
  const remembrance = await selectRemembrance(ctx.db, id);
  if (!remembrance) throw new Refusal('notFound');
  const dog = await findVisibleDog(ctx, remembrance.dogId, null);
  requireAuthor(remembrance, caller);
  await emptyRemembrance(ctx.db, id);
  await announceDog(ctx, dog);
}
