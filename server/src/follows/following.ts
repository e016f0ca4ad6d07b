import { FOLLOW_ALERT_GAP_MS } from '@kapitaso/contract/limits';

import type { Caller } from '../accounts/callers';
import { shift } from '../clock';
import { transact, type Context } from '../context';
import { findVisibleDog } from '../dogs/guards';
import { raiseAlert } from '../notifications/alerts';
import { claimFollowers, deleteFollow, insertFollow, takeCheckIns, type CheckIn } from './queries';

export async function follow(ctx: Context, caller: Caller, dogId: string): Promise<void> {
  await findVisibleDog(ctx, dogId, null);
  await insertFollow(ctx.db, caller.id, dogId, ctx.clock.now());
}

export function unfollow(ctx: Context, caller: Caller, dogId: string): Promise<void> {
  return deleteFollow(ctx.db, caller.id, dogId);
}

async function tellFollowers(tx: Context, checkIn: CheckIn): Promise<void> {
  const { dogId, name, type, authorId, ownerId } = checkIn;
  // The owner of a missing pet has been told of a sighting already.
  const knowAlready = [authorId, type === 'sighting' ? ownerId : null].filter((id) => id !== null);
  const quietUntil = shift(new Date(checkIn.arrivedAt), FOLLOW_ALERT_GAP_MS);
  const followers = await claimFollowers(tx.db, checkIn, knowAlready, quietUntil);
  await raiseAlert(tx, followers, dogId, { kind: 'checkIn', name, type });
}

export function alertFollowers(ctx: Context): Promise<boolean> {
  return transact(ctx, async (tx) => {
    const checkIns = await takeCheckIns(tx.db);
    for (const checkIn of checkIns) if (checkIn.stillStands) await tellFollowers(tx, checkIn);
    return checkIns.length > 0;
  });
}
