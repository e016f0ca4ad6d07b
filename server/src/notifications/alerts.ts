import type { AlertChoices } from '@kapitaso/contract/accounts';
import type { Alert, InboxPage } from '@kapitaso/contract/notifications';

import type { Caller } from '../accounts/callers';
import type { Context } from '../context';
import { readCursor, seqCursor, toPage } from '../db/paging';
import { countUnread, insertAlerts, markAllRead, selectInbox, type Channel } from './queries';
import { wordAlert, type News } from './wording';

interface AlertRule {
  /** The account choice that turns it off, if one can. */
  choice: keyof AlertChoices | null;
  channels: Channel[];
}

const RULES: Record<Alert['kind'], AlertRule> = {
  sighting: { choice: null, channels: ['push', 'mail'] },
  safeWithFinder: { choice: null, channels: ['push', 'mail'] },
  lookAlike: { choice: 'lookAlikes', channels: ['push'] },
  checkIn: { choice: 'followedDogs', channels: ['push'] },
  named: { choice: 'pollResults', channels: ['push'] },
  found: { choice: 'followedDogs', channels: ['push'] },
  deceased: { choice: 'followedDogs', channels: ['push'] },
  hidden: { choice: null, channels: ['push'] },
};

/**
 * Alerts each of these people once. Call it in the transaction that makes the news true: the alert
 * is then stored with it, and goes out after the commit.
 */
export async function raiseAlert(
  tx: Context,
  people: (string | null)[],
  dogId: string,
  news: News,
): Promise<void> {
  const userIds = people.filter((id) => id !== null);
  if (userIds.length === 0) return;

  const { kind } = news;
  const { choice } = RULES[kind];
  const channels = RULES[kind].channels.filter((channel) => channel !== 'push' || tx.push);
  const record = { kind, dogId, userIds, choice, channels, wording: wordAlert(news) };
  const alerts = await insertAlerts(tx.db, record, tx.clock.now());

  tx.db.afterCommit(() => {
    for (const { userId, ...alert } of alerts) {
      tx.broadcast({ userId, event: { type: 'notification.created', ...alert } });
    }
    for (const channel of channels) tx.nudge(`${channel}Alerts`);
  });
}

export async function readInbox(
  { db }: Context,
  caller: Caller,
  after?: string,
): Promise<InboxPage> {
  const [rows, unread] = await Promise.all([
    selectInbox(db, caller.id, readCursor(seqCursor, after)),
    countUnread(db, caller.id),
  ]);
  return {
    ...toPage(
      rows,
      ({ seq, ...alert }) => alert,
      ({ seq }) => [seq],
    ),
    unread,
  };
}

export function markInboxRead(ctx: Context, caller: Caller): Promise<void> {
  return markAllRead(ctx.db, caller.id);
}
