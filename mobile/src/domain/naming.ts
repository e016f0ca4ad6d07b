import type { Profile } from '@kapitaso/contract/dogs';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kapitaso/contract/limits';
import type { Poll } from '@kapitaso/contract/polls';
import { nameKey } from '@kapitaso/contract/text';

import type { MaybePending } from '@/domain/outbox/pending';

export type PollOption = Poll['options'][number];

export const votesCast = ({ options }: Poll): number =>
  options.reduce((sum, { votes }) => sum + votes, 0);

/** The name that would win now: a tie goes to the earlier suggestion. */
export function leaderOf({ options }: Poll): PollOption | undefined {
  const most = Math.max(1, ...options.map(({ votes }) => votes));
  return options.find(({ votes }) => votes === most);
}

export function optionNamed({ options }: Poll, name: string): PollOption | undefined {
  return options.find((option) => nameKey(option.name) === nameKey(name));
}

export function timeLeft(
  poll: Poll,
  now: Date,
): { unit: 'days' | 'hours' | 'minutes'; count: number } | null {
  const left = Date.parse(poll.closesAt) - now.getTime();
  if (left <= 0) return null;
  if (left >= DAY_MS) return { unit: 'days', count: Math.round(left / DAY_MS) };
  if (left >= HOUR_MS) return { unit: 'hours', count: Math.floor(left / HOUR_MS) };
  return { unit: 'minutes', count: Math.ceil(left / MINUTE_MS) };
}

export const canCorrectTag = ({ mine, kind, status, pending }: MaybePending<Profile>): boolean =>
  mine && kind === 'stray' && status === 'active' && !pending;

/** Only a name that the tagger typed. One won in a poll, or still being voted on, is not theirs. */
export const canCorrectName = ({ name, nameLocked }: Profile): boolean =>
  name !== null && !nameLocked;
