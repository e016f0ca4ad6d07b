import { REPORTERS_TO_HIDE } from '@kapitaso/contract/limits';
import type { NewReport, PostReference } from '@kapitaso/contract/moderation';

import { refreshCaller, type Caller } from '../accounts/callers';
import type { Context } from '../context';
import { findVisibleDog, isResend, requireVisible, withLockedDog } from '../dogs/guards';
import { announceDog } from '../realtime/announce';
import { Refusal } from '../refusal';
import { findPost, hideDog } from './posts';
import {
  deleteMutes,
  insertMute,
  insertReport,
  selectDoubterIds,
  selectReport,
} from './reportQueries';

export function fileReport(
  ctx: Context,
  caller: Caller,
  dogId: string,
  input: NewReport,
): Promise<void> {
  return withLockedDog(ctx, dogId, async (tx, dog) => {
    if (isResend(await selectReport(tx.db, input.clientId), dogId, caller)) return;
    const post = await findPost(tx, caller, requireVisible(dog), input);
    const report = { ...input, dogId, createdBy: caller.id, post };
    if (!(await insertReport(tx.db, report, tx.clock.now()))) throw new Refusal('idTaken');

    // A missing pet waits for a moderator, however many report it.
    if (dog.kind !== 'stray' || input.reason !== 'incorrectSighting') return;
    if ((await selectDoubterIds(tx.db, dogId)).length >= REPORTERS_TO_HIDE) {
      await hideDog(tx, dog);
      await announceDog(tx, dog);
    }
  });
}

/** "Hide this person's posts". The caller names a post, and never learns whose it is. */
export async function muteAuthor(
  ctx: Context,
  caller: Caller,
  dogId: string,
  reference: PostReference,
): Promise<void> {
  const dog = await findVisibleDog(ctx, dogId, null);
  if (dog.kind === 'missingPet')
    throw new Refusal('invalid', 'Posts on a missing pet cannot be hidden.');
  const { createdBy } = await findPost(ctx, caller, dog, reference);
  if (createdBy === caller.id) throw new Refusal('invalid', 'This post is your own.');

  if (createdBy) await insertMute(ctx.db, caller.id, createdBy);
  refreshCaller(ctx, caller.id);
}

export async function unmuteEveryone(ctx: Context, caller: Caller): Promise<void> {
  await deleteMutes(ctx.db, caller.id);
  refreshCaller(ctx, caller.id);
}
