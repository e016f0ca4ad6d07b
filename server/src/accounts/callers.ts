import { LruMap } from 'toad-cache';

import type { Context } from '../context';
import type { Db } from '../db/database';
import type { Listener } from '../db/listener';
import { selectCaller } from './queries';
import { hashSecret } from './secrets';

/** The person behind a token. */
export interface Caller {
  id: string;
  tokenHash: string;
  isAnonymous: boolean;
  isModerator: boolean;
  isBanned: boolean;
  displayName: string | null;
  /** The people whose posts they have hidden. */
  mutedIds: string[];
}

export interface Callers {
  identify(token: string): Promise<Caller | null>;
  forget(userId: string): void;
}

const REMEMBERED = 10_000;

/**
 * Remembers who is behind each token, which spares most requests a trip to the database. Triggers
 * announce every change to a user or a session; while those cannot be heard, nothing is remembered.
 */
export function createCallers(db: Db, listener: Listener): Callers {
  const userIds = new LruMap<string>(REMEMBERED);
  const sessionsByUser = new LruMap<Map<string, Caller>>(REMEMBERED);
  let changes = 0;

  function forget(userId: string): void {
    changes += 1;
    sessionsByUser.delete(userId);
  }

  function forgetAll(): void {
    changes += 1;
    sessionsByUser.clear();
  }

  function remember(caller: Caller): void {
    const sessions = sessionsByUser.get(caller.id) ?? new Map<string, Caller>();
    sessionsByUser.set(caller.id, sessions.set(caller.tokenHash, caller));
    userIds.set(caller.tokenHash, caller.id);
  }

  listener.on('caller_changed', forget).on('lost', forgetAll).on('restored', forgetAll);

  return {
    forget,
    async identify(token) {
      const tokenHash = hashSecret(token);
      const known = sessionsByUser.get(userIds.get(tokenHash) ?? '')?.get(tokenHash);
      if (known) return known;

      const changesBefore = changes;
      const caller = await selectCaller(db, tokenHash);
      // A change that was announced during the query may be missing from its answer.
      if (caller && listener.isListening && changes === changesBefore) remember(caller);
      return caller ?? null;
    },
  };
}

/** Makes a change to a user hold in this process at once, ahead of the database's announcement. */
export function refreshCaller(ctx: Context, userId: string): void {
  ctx.db.afterCommit(() => ctx.callers.forget(userId));
}
