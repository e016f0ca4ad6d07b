import { SIGN_IN_RULES } from '@kapitaso/contract/limits';
import type { Language } from '@kapitaso/contract/vocabulary';

import { sql, type Db, type Sql } from '../db/database';

export interface SignInLink {
  email: string;
  language: Language;
}

export interface UnsentLink extends SignInLink {
  id: number;
  attempts: number;
}

function isGood(now: Date): Sql {
  return sql`not used and wrong_codes < ${SIGN_IN_RULES.wrongCodes} and expires_at > ${now}`;
}

export function tallyLinksSince(
  db: Db,
  email: string,
  since: Date,
): Promise<{ count: number; firstAt: string | null }> {
  return db.one(sql`
    select count(*), min(requested_at) as "firstAt" from sign_in_links
    where email = ${email} and requested_at > ${since}`);
}

export async function insertLink(
  db: Db,
  link: SignInLink,
  now: Date,
  expiresAt: Date,
): Promise<void> {
  await db.run(sql`
    insert into sign_in_links (email, language, requested_at, expires_at, due_at)
    values (${link.email}, ${link.language}, ${now}, ${expiresAt}, ${now})`);
}

/** Takes links whose mail is due until `leaseEnd`, after which another process may try them. */
export function claimUnsentLinks(db: Db, now: Date, leaseEnd: Date): Promise<UnsentLink[]> {
  return db.all(sql`
    update sign_in_links set due_at = ${leaseEnd}, attempts = attempts + 1
    where id = any(array(
      select id from sign_in_links where due_at <= ${now} and ${isGood(now)}
      order by due_at limit 10 for update skip locked
    ))
    returning id, attempts, email, language`);
}

export async function setLinkSecrets(
  db: Db,
  id: number,
  tokenHash: string,
  codeHash: string,
): Promise<void> {
  await db.run(sql`
    update sign_in_links set token_hash = ${tokenHash}, code_hash = ${codeHash} where id = ${id}`);
}

export async function setLinkDue(db: Db, id: number, dueAt: Date | null): Promise<void> {
  await db.run(sql`update sign_in_links set due_at = ${dueAt} where id = ${id}`);
}

export function selectLink(db: Db, tokenHash: string, now: Date): Promise<SignInLink | undefined> {
  return db.first(sql`
    select email, language from sign_in_links where token_hash = ${tokenHash} and ${isGood(now)}`);
}

export function spendLink(db: Db, tokenHash: string, now: Date): Promise<SignInLink | undefined> {
  return db.first(sql`
    update sign_in_links set used = true where token_hash = ${tokenHash} and ${isGood(now)}
    returning email, language`);
}

export function spendCode(
  db: Db,
  email: string,
  codeHash: string,
  now: Date,
): Promise<SignInLink | undefined> {
  return db.first(sql`
    update sign_in_links set used = true
    where email = ${email} and code_hash = ${codeHash} and ${isGood(now)}
    returning email, language`);
}

export async function countWrongCode(db: Db, email: string, now: Date): Promise<void> {
  await db.run(sql`
    update sign_in_links set wrong_codes = wrong_codes + 1 where email = ${email} and ${isGood(now)}`);
}

export async function deleteLinksBefore(db: Db, cutoff: Date): Promise<void> {
  await db.run(sql`delete from sign_in_links where requested_at < ${cutoff}`);
}

export async function deleteLinksOfUser(db: Db, userId: string): Promise<void> {
  await db.run(sql`
    delete from sign_in_links where email = (select email from users where id = ${userId})`);
}

export function selectUserByEmail(db: Db, email: string): Promise<{ id: string } | undefined> {
  return db.first(sql`select id from users where email = ${email}`);
}

export async function setAddress(
  db: Db,
  userId: string,
  { email, language }: SignInLink,
): Promise<void> {
  await db.run(sql`update users set email = ${email}, language = ${language} where id = ${userId}`);
}
