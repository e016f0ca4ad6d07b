import type { PushToken, Session } from '@kapitaso/contract/accounts';

import { transact, type Context } from '../context';
import { refreshCaller, type Caller } from './callers';
import { deleteSession, insertSession, insertUser, movePushToken } from './queries';
import { drawToken, hashSecret } from './secrets';

export async function startSession(ctx: Context, userId: string): Promise<Session> {
  const token = drawToken();
  await insertSession(ctx.db, hashSecret(token), userId, ctx.clock.now());
  return { userId, token };
}

export function startAnonymousSession(ctx: Context): Promise<Session> {
  return transact(ctx, async (tx) => startSession(tx, await insertUser(tx.db, tx.clock.now())));
}

export async function endSession(ctx: Context, caller: Caller): Promise<void> {
  await deleteSession(ctx.db, caller.tokenHash);
  refreshCaller(ctx, caller.id);
}

export function registerDevice(ctx: Context, caller: Caller, device: PushToken): Promise<void> {
  return movePushToken(ctx.db, caller.tokenHash, device);
}
