import type { LinkOwner, Session, SignInProof } from '@kapitaso/contract/accounts';
import { HOUR_MS, SIGN_IN_RULES } from '@kapitaso/contract/limits';
import type { Language } from '@kapitaso/contract/vocabulary';

import { shift } from '../clock';
import { transact, type Context } from '../context';
import { takeTurnsOn } from '../db/database';
import { attempt, LEASE_MS } from '../jobs/retries';
import { Refusal } from '../refusal';
import { refreshCaller, type Caller } from './callers';
import { mergeUsers } from './mergeQueries';
import { deleteSession, insertUser, lockUser, movePushToken, selectAccount } from './queries';
import { drawCode, drawToken, hashSecret } from './secrets';
import { startSession } from './sessions';
import { signInMail } from './signInMail';
import * as links from './signInQueries';

const hashCode = (email: string, code: string): string => hashSecret(`${email} ${code}`);

const takeTurnsOnAddress = (tx: Context, email: string): Promise<void> =>
  takeTurnsOn(tx.db, `sign-in of ${email}`);

/** Answers the same whether or not the address has an account. A job sends the mail. */
export function requestLink(
  ctx: Context,
  caller: Caller | null,
  { email, language }: { email: string; language?: Language },
): Promise<void> {
  return transact(ctx, async (tx) => {
    await takeTurnsOnAddress(tx, email);
    const now = tx.clock.now();
    const hourAgo = shift(now, -HOUR_MS);
    const { count, firstAt } = await links.tallyLinksSince(tx.db, email, hourAgo);
    if (firstAt && count >= tx.limits.mailsToOneAddressPerHour) {
      throw new Refusal('tooManyMails').retryAfter(Date.parse(firstAt) - hourAgo.getTime());
    }

    const account = caller && (await selectAccount(tx.db, caller.id));
    const link = { email, language: language ?? account?.language ?? 'en' };
    await links.insertLink(tx.db, link, now, shift(now, SIGN_IN_RULES.validMs));
    tx.db.afterCommit(() => tx.nudge('mailSignInLinks'));
  });
}

async function mailLink(
  ctx: Context,
  { id, attempts, email, language }: links.UnsentLink,
): Promise<void> {
  const token = drawToken();
  const code = drawCode();
  await links.setLinkSecrets(ctx.db, id, hashSecret(token), hashCode(email, code));
  const mail = signInMail(email, language, `${ctx.site.publicUrl}/app/verify?token=${token}`, code);
  const retryAt = await attempt(ctx, attempts, () => ctx.mailer.send(mail));
  await links.setLinkDue(ctx.db, id, retryAt);
}

export async function mailSignInLinks(ctx: Context): Promise<boolean> {
  const now = ctx.clock.now();
  const unsent = await links.claimUnsentLinks(ctx.db, now, shift(now, LEASE_MS));
  await Promise.all(unsent.map((link) => mailLink(ctx, link)));
  return unsent.length > 0;
}

/** An expired link is kept for as long as it counts toward its address's limit. */
export async function sweepSignInLinks({ db, clock }: Context): Promise<boolean> {
  await links.deleteLinksBefore(db, shift(clock.now(), -HOUR_MS));
  return false;
}

/** Uses nothing up, since mail scanners open links. */
export async function nameLinkOwner({ db, clock }: Context, token: string): Promise<LinkOwner> {
  const link = await links.selectLink(db, hashSecret(token), clock.now());
  if (!link) throw new Refusal('signInFailed');
  return { email: link.email };
}

async function spendProof(tx: Context, proof: SignInProof): Promise<links.SignInLink | undefined> {
  const now = tx.clock.now();
  if ('token' in proof) return links.spendLink(tx.db, hashSecret(proof.token), now);

  // One guess at a time, or many sent at once would all be tried before the fifth was counted.
  await takeTurnsOnAddress(tx, proof.email);
  const link = await links.spendCode(tx.db, proof.email, hashCode(proof.email, proof.code), now);
  if (!link) await links.countWrongCode(tx.db, proof.email, now);
  return link;
}

/** The address's account, which takes over the records of an anonymous presenter. */
async function enterAccount(
  tx: Context,
  presenter: Caller | null,
  link: links.SignInLink,
): Promise<string> {
  await takeTurnsOnAddress(tx, link.email);
  const isAnonymous = presenter && (await lockUser(tx.db, presenter.id))?.isAnonymous;
  const account = await links.selectUserByEmail(tx.db, link.email);

  if (account) {
    if (isAnonymous) await mergeUsers(tx.db, presenter.id, account.id);
    return account.id;
  }
  const userId = isAnonymous ? presenter.id : await insertUser(tx.db, tx.clock.now());
  await links.setAddress(tx.db, userId, link);
  return userId;
}

export async function signIn(
  ctx: Context,
  presenter: Caller | null,
  proof: SignInProof,
): Promise<Session> {
  const signedIn = await transact(ctx, async (tx) => {
    const link = await spendProof(tx, proof);
    // Not thrown here, since the count of wrong codes has to be committed.
    if (!link) return null;

    const device = presenter && (await deleteSession(tx.db, presenter.tokenHash));
    const session = await startSession(tx, await enterAccount(tx, presenter, link));
    if (device) await movePushToken(tx.db, hashSecret(session.token), device);
    if (presenter) refreshCaller(tx, presenter.id);
    refreshCaller(tx, session.userId);
    return session;
  });
  if (!signedIn) throw new Refusal('signInFailed');
  return signedIn;
}
