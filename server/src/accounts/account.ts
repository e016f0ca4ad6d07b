import type { Account, AccountChange } from '@kapitaso/contract/accounts';

import type { Context } from '../context';
import { barangayOf, requireBarangay } from '../places/barangays';
import { Refusal } from '../refusal';
import { refreshCaller, type Caller } from './callers';
import { selectAccount, updateAccount } from './queries';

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
  if (change.homeBarangay) requireBarangay(change.homeBarangay);
  await updateAccount(ctx.db, caller.id, change);
  refreshCaller(ctx, caller.id);
  return readAccount(ctx, caller);
}
