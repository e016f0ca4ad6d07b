import type { Account, AccountChange, PushToken } from '@kapitaso/contract/accounts';

import { givenOr, sql, takeTurnsOn, type Db } from '../db/database';
import type { Caller } from './callers';

type AccountRow = Omit<Account, 'home'>;

export function selectCaller(db: Db, tokenHash: string): Promise<Caller | undefined> {
  return db.first(sql`
    select u.id, s.token_hash as "tokenHash", u.email is null as "isAnonymous",
      u.role = 'moderator' as "isModerator", u.banned_at is not null as "isBanned",
      u.display_name as "displayName",
      array(select user_id::text from mutes where created_by = u.id) as "mutedIds"
    from sessions s join users u on u.id = s.user_id
    where s.token_hash = ${tokenHash}`);
}

export async function insertUser(db: Db, now: Date): Promise<string> {
  const { id } = await db.one<{ id: string }>(sql`
    insert into users (created_at) values (${now}) returning id`);
  return id;
}

export async function upsertModerator(db: Db, email: string, now: Date): Promise<void> {
  await db.run(sql`
    insert into users (email, role, created_at) values (${email}, 'moderator', ${now})
    on conflict (email) do update set role = 'moderator', banned_at = null`);
}

/** Holds back every other write by this user until the transaction ends. */
export function lockUser(tx: Db, userId: string): Promise<{ isAnonymous: boolean } | undefined> {
  return tx.first(sql`
    select email is null as "isAnonymous" from users where id = ${userId} for update`);
}

export async function deleteUser(db: Db, userId: string): Promise<void> {
  await db.run(sql`delete from users where id = ${userId}`);
}

export function selectAccount(db: Db, userId: string): Promise<AccountRow | undefined> {
  return db.first(sql`
    select id as "userId", email is null as "isAnonymous", role, email,
      display_name as "displayName", home_barangay as "homeBarangay", language,
      alert_choices as alerts,
      (select count(*) from mutes where created_by = users.id) as "mutedPeople"
    from users where id = ${userId}`);
}

export async function updateAccount(db: Db, userId: string, change: AccountChange): Promise<void> {
  const { displayName, homeBarangay, language, alerts = {} } = change;
  await db.run(sql`
    update users set
      display_name = ${givenOr(displayName, 'display_name')},
      home_barangay = ${givenOr(homeBarangay, 'home_barangay')},
      language = ${givenOr(language, 'language')},
      alert_choices = alert_choices || ${JSON.stringify(alerts)}
    where id = ${userId}`);
}

export async function insertSession(
  db: Db,
  tokenHash: string,
  userId: string,
  now: Date,
): Promise<void> {
  await db.run(sql`
    insert into sessions (token_hash, user_id, created_at) values (${tokenHash}, ${userId}, ${now})`);
}

/** Resolves to the push token that the session held, if any. */
export async function deleteSession(db: Db, tokenHash: string): Promise<PushToken | undefined> {
  return db.first(sql`
    with ended as (delete from sessions where token_hash = ${tokenHash} returning *)
    select push_platform as platform, push_token as token from ended where push_token is not null`);
}

/** A device belongs to one session, so registering its token takes it from any other. */
export function movePushToken(db: Db, tokenHash: string, device: PushToken): Promise<void> {
  return db.transaction(async (tx) => {
    await takeTurnsOn(tx, `push token ${device.token}`);
    await tx.run(sql`
      update sessions set push_platform = null, push_token = null
      where push_token = ${device.token}`);
    await tx.run(sql`
      update sessions set push_platform = ${device.platform}, push_token = ${device.token}
      where token_hash = ${tokenHash}`);
  });
}

export function selectPushTokens(
  db: Db,
  userId: string,
): Promise<{ platform: PushToken['platform']; tokens: string[] }[]> {
  return db.all(sql`
    select push_platform as platform, array_agg(push_token) as tokens from sessions
    where user_id = ${userId} and push_token is not null group by 1 order by 1`);
}
