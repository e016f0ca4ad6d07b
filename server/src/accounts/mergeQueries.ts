import { sql, when, type Db } from '../db/database';
import { deleteUser } from './queries';

interface Holding {
  table: string;
  column: string;
  /** A person has one row for each value of this column, so where both have one, the account's stays. */
  oncePer?: string;
}

/** Every column that points at a user, but for their sessions. A test holds it to the schema. */
export const HOLDINGS: Holding[] = [
  { table: 'dogs', column: 'created_by' },
  // Its trigger moves `dog_carers` too, and counts the two as one carer.
  { table: 'activities', column: 'created_by' },
  { table: 'photos', column: 'created_by' },
  { table: 'alerts', column: 'user_id' },
  { table: 'death_reports', column: 'created_by' },
  { table: 'memorials', column: 'created_by' },
  { table: 'remembrances', column: 'created_by' },
  { table: 'candles', column: 'user_id', oncePer: 'dog_id' },
  { table: 'poll_options', column: 'created_by', oncePer: 'poll_id' },
  { table: 'votes', column: 'user_id', oncePer: 'poll_id' },
  { table: 'follows', column: 'user_id', oncePer: 'dog_id' },
  { table: 'reports', column: 'created_by' },
  { table: 'reports', column: 'posted_by' },
  { table: 'rulings', column: 'created_by' },
  { table: 'mutes', column: 'created_by', oncePer: 'user_id' },
  { table: 'mutes', column: 'user_id', oncePer: 'created_by' },
];

/** Hands all that an anonymous user has, a ban included, to an account, and deletes the user. */
export async function mergeUsers(tx: Db, fromId: string, intoId: string): Promise<void> {
  const both = [fromId, intoId];
  await tx.run(sql`delete from mutes where created_by = any(${both}) and user_id = any(${both})`);
  await tx.run(sql`
    update candles kept set lit_on = other.lit_on from candles other
    where kept.user_id = ${intoId} and other.user_id = ${fromId}
      and other.dog_id = kept.dog_id and other.lit_on > kept.lit_on`);

  for (const holding of HOLDINGS) {
    const table = sql.table(holding.table);
    const user = sql.ref(holding.column);
    const unlessHeldAlready = when(holding.oncePer, (column) => {
      const subject = sql.ref(column);
      return sql`and ${subject} not in (select ${subject} from ${table} where ${user} = ${intoId})`;
    });
    await tx.run(sql`
      update ${table} set ${user} = ${intoId} where ${user} = ${fromId} ${unlessHeldAlready}`);
  }

  await tx.run(sql`
    update users kept set
      display_name = coalesce(kept.display_name, other.display_name),
      home_barangay = coalesce(kept.home_barangay, other.home_barangay),
      banned_at = case kept.role when 'user' then coalesce(kept.banned_at, other.banned_at) end
    from users other where kept.id = ${intoId} and other.id = ${fromId}`);
  await deleteUser(tx, fromId);
}
