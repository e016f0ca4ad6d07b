import type { Page } from '@kapitaso/contract/fields';
import { manilaDate } from '@kapitaso/contract/manila';
import type {
  CandleCount,
  FullMemorial,
  Memorial,
  MemorialEdit,
} from '@kapitaso/contract/memorials';
import { foldText } from '@kapitaso/contract/text';

import type { Caller } from '../accounts/callers';
import { inUtc } from '../clock';
import type { Context } from '../context';
import { readCursor, timeCursor, toPage } from '../db/paging';
import { toDog } from '../dogs/card';
import { requireVisible, withLockedDog } from '../dogs/guards';
import { isMuted, publicText, shownAuthor } from '../dogs/privacy';
import type { DogState } from '../dogs/queries';
import { barangayOf } from '../places/barangays';
import { announceDog } from '../realtime/announce';
import { Refusal } from '../refusal';
import { daysRememberedOn, isUndas, occasionsOn } from './occasions';
import {
  insertCandle,
  selectMemorial,
  selectMemorials,
  updateMemorial,
  type MemorialRow,
} from './queries';

export function requireMemorial({ status }: DogState): void {
  if (status !== 'deceased') throw new Refusal('notFound');
}

export function requirePastDate({ clock }: Context, date: string | null | undefined): void {
  if (date && date > manilaDate(clock.now())) throw new Refusal('dateInFuture');
}

function memorialsAsSeenBy(viewer: Caller | null, now: Date): (row: MemorialRow) => Memorial {
  const occasionOf = occasionsOn(manilaDate(now));
  return (row) => ({
    dog: toDog(row, viewer, now),
    story: isMuted(row, viewer, row.authorId) ? null : row.story,
    passedOn: row.passedOn,
    createdAt: row.diedAt,
    candles: row.candles,
    life: row.life,
    occasion: occasionOf(row.mournedFrom),
  });
}

export async function listMemorials(
  ctx: Context,
  viewer: Caller | null,
  query: { barangay?: string; q?: string | null; today?: boolean; after?: string },
): Promise<Page<Memorial>> {
  const now = ctx.clock.now();
  const today = manilaDate(now);
  const rows = await selectMemorials(ctx.db, {
    barangay: query.barangay,
    namePart: query.q && foldText(query.q),
    mournedFrom: query.today && !isUndas(today) ? [...daysRememberedOn(today).keys()] : undefined,
    cursor: readCursor(timeCursor, query.after),
  });
  return toPage(rows, memorialsAsSeenBy(viewer, now), ({ diedAt, id }) => [diedAt, id]);
}

/** With no viewer, exactly what the public may see. */
export async function readMemorial(
  ctx: Context,
  viewer: Caller | null,
  dogId: string,
): Promise<FullMemorial> {
  const now = ctx.clock.now();
  const found = await selectMemorial(ctx.db, dogId, viewer?.id ?? null, manilaDate(now));
  const row = requireVisible(found, viewer);
  const memorial = memorialsAsSeenBy(viewer, now)(row);
  const { name, city } = barangayOf(row.firstBarangayCode);

  return {
    ...memorial,
    storyBy: memorial.story && shownAuthor(row, row.storyBy),
    canEdit: row.authorId === viewer?.id,
    canUndo: row.createdBy === viewer?.id,
    litToday: row.litToday,
    feeders: row.feeders,
    firstTagged: { at: row.firstAt, barangay: name, city },
    firstNote:
      row.firstNote && !isMuted(row, viewer, row.firstNote.authorId) ? row.firstNote.text : null,
    naming: row.naming && { ...row.naming, at: inUtc(row.naming.at) },
  };
}

export function editMemorial(
  ctx: Context,
  caller: Caller,
  dogId: string,
  edit: MemorialEdit,
): Promise<FullMemorial> {
  return withLockedDog(ctx, dogId, async (tx, dog) => {
    requireMemorial(dog);
    if (!(await readMemorial(tx, caller, dogId)).canEdit) throw new Refusal('authorOnly');
    requirePastDate(tx, edit.passedOn);

    await updateMemorial(tx.db, dogId, { ...edit, story: publicText(dog, edit.story) });
    await announceDog(tx, dog);
    return readMemorial(tx, caller, dogId);
  });
}

export function lightCandle(ctx: Context, caller: Caller, dogId: string): Promise<CandleCount> {
  return withLockedDog(ctx, dogId, async (tx, dog) => {
    requireMemorial(dog);
    const count = await insertCandle(tx.db, dogId, caller.id, manilaDate(tx.clock.now()));
    await announceDog(tx, dog);
    return count;
  });
}
