import type { Account, AccountChange } from '@kapitaso/contract/accounts';

import { transact, type Context } from '../context';
import { discardUploadsOf } from '../media/queries';
import { withdrawOpenReports } from '../missing/reports';
import { barangayOf, requireBarangay } from '../places/barangays';
import { selectDogsBeingNamedBy } from '../polls/queries';
import { announceDog } from '../realtime/announce';
import { Refusal } from '../refusal';
import { refreshCaller, type Caller } from './callers';
import { deleteUser, lockUser, selectAccount, updateAccount } from './queries';
import { deleteLinksOfUser } from './signInQueries';

export async function readAccount(ctx: Context, caller: Caller): Promise<Account> {
  const account = await selectAccount(ctx.db, caller.id);
  if (!account) throw new Refusal('unauthorized');
  return { ...account, home: account.homeBarangay ? barangayOf(account.homeBarangay) : null };
}

export async function changeAccount(
  ctx: Context,
  caller: Caller,
  change: AccountChange,
): Promise<Account> {
  // A display name shows on every post that its user has made.
  if (change.displayName && caller.isBanned) throw new Refusal('banned');
  if (change.homeBarangay) requireBarangay(change.homeBarangay);
  await updateAccount(ctx.db, caller.id, change);
  refreshCaller(ctx, caller.id);
  return readAccount(ctx, caller);
}

/** Foreign keys delete what was only theirs, and leave their public posts with no author. */
export function deleteAccount(ctx: Context, caller: Caller): Promise<void> {
  return transact(ctx, async (tx) => {
    await lockUser(tx.db, caller.id);
    await withdrawOpenReports(tx, caller);
    await discardUploadsOf(tx.db, caller.id);
    await deleteLinksOfUser(tx.db, caller.id);
    for (const dog of await selectDogsBeingNamedBy(tx.db, caller.id)) await announceDog(tx, dog);
    await deleteUser(tx.db, caller.id);
    refreshCaller(tx, caller.id);
  });
}
