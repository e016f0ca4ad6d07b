import type { Page } from '@kapitaso/contract/fields';
import type { DogRuling, PostRuling, QueueItem, RulingRecord } from '@kapitaso/contract/moderation';

import { refreshCaller, type Caller } from '../accounts/callers';
import { inUtc } from '../clock';
import type { Context } from '../context';
import { readCursor, seqCursor, timeCursor, toPage } from '../db/paging';
import { toDog } from '../dogs/card';
import { requireVisible, withLockedDog } from '../dogs/guards';
import { setMilestone, type DogState } from '../dogs/queries';
import { revive } from '../memorials/deaths';
import { announceDog } from '../realtime/announce';
import { Refusal } from '../refusal';
import { hideDog, removePost } from './posts';
import { closeReports, overruleDoubters, selectReport } from './reportQueries';
import {
  banUser,
  insertRuling,
  selectHiddenDogs,
  selectReportedDogs,
  selectRulings,
  type QueueRow,
} from './rulingQueries';

export async function readQueue(
  { db, clock }: Context,
  { hidden, after }: { hidden?: boolean; after?: string },
): Promise<Page<QueueItem>> {
  const toItem = (row: QueueRow): QueueItem => ({
    dog: toDog(row, null, clock.now()),
    reports: row.reports.map((report) => ({ ...report, at: inUtc(report.at) })),
  });
  if (hidden) {
    const rows = await selectHiddenDogs(db, readCursor(timeCursor, after));
    return toPage(rows, toItem, ({ hiddenAt, id }) => [hiddenAt, id]);
  }
  return toPage(await selectReportedDogs(db, readCursor(seqCursor, after)), toItem, ({ seq }) => [
    seq,
  ]);
}

/** Undoes one thing: a hidden dog gets the status that it had, and a deceased one is alive again. */
async function restore(tx: Context, dog: DogState): Promise<void> {
  if (dog.status === 'hidden') await setMilestone(tx.db, dog.id, 'hidden', null);
  if (dog.status === 'deceased') await revive(tx, dog.id, 'overruled');
  await overruleDoubters(tx.db, dog.id);
}

export function ruleOnDog(
  ctx: Context,
  moderator: Caller,
  dogId: string,
  { action }: DogRuling,
): Promise<void> {
  return withLockedDog(ctx, dogId, async (tx, dog) => {
    requireVisible(dog, moderator);
    if (action === 'hide') await hideDog(tx, dog);
    if (action === 'restore') await restore(tx, dog);

    await closeReports(tx.db, dogId, action === 'hide' ? 'actioned' : 'dismissed');
    await insertRuling(
      tx.db,
      { action, dogId, reportId: null, moderatorId: moderator.id },
      tx.clock.now(),
    );
    if (action !== 'dismiss') await announceDog(tx, dog);
  });
}

async function ban(tx: Context, userId: string): Promise<void> {
  if (!(await banUser(tx.db, userId, tx.clock.now()))) {
    throw new Refusal('forbidden', 'A moderator cannot be banned.');
  }
  refreshCaller(tx, userId);
}

/** For a report on a whole profile, removing hides the dog, and its author is whoever posted it. */
export async function ruleOnPost(
  ctx: Context,
  moderator: Caller,
  reportId: string,
  { action }: PostRuling,
): Promise<void> {
  const report = await selectReport(ctx.db, reportId);
  if (!report) throw new Refusal('notFound');
  const { dogId, post } = report;

  await withLockedDog(ctx, dogId, async (tx, dog) => {
    await removePost(tx, dog, post);
    if (action === 'ban' && post.createdBy) await ban(tx, post.createdBy);

    await closeReports(tx.db, dogId, 'actioned', post);
    await insertRuling(
      tx.db,
      { action, dogId, reportId, moderatorId: moderator.id },
      tx.clock.now(),
    );
    await announceDog(tx, dog);
  });
}

export async function readRulings({ db }: Context, after?: string): Promise<Page<RulingRecord>> {
  const rows = await selectRulings(db, readCursor(seqCursor, after));
  return toPage(
    rows,
    (ruling) => ruling,
    ({ id }) => [id],
  );
}
