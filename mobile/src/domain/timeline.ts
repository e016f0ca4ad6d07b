import type { Activity } from '@kapitaso/contract/activity';
import type { ActivityType } from '@kapitaso/contract/vocabulary';
import { isSameDay } from 'date-fns/isSameDay';

import type { MaybePending } from '@/domain/outbox/pending';

export type Entry = MaybePending<Activity>;

export const TIMELINE_FILTERS = ['all', 'notes', 'care', 'sightings'] as const;
export type TimelineFilter = (typeof TIMELINE_FILTERS)[number];

export const FILTER_TYPES: Record<TimelineFilter, ActivityType[] | undefined> = {
  all: undefined,
  notes: ['tagNote'],
  care: ['feeding', 'vetVisit'],
  sightings: ['sighting'],
};

export const passesFilter = ({ type }: Entry, filter: TimelineFilter): boolean =>
  FILTER_TYPES[filter]?.includes(type) ?? true;

export interface FeedingRun {
  kind: 'run';
  key: string;
  newest: Entry;
  oldest: Entry;
  entries: Entry[];
}

export type TimelineRow =
  | { kind: 'day'; key: string; at: string }
  | { kind: 'entry'; key: string; entry: Entry }
  | FeedingRun;

function isBareFeeding({ type, note, photoKeys, conditions, pending }: Entry): boolean {
  return type === 'feeding' && !note && photoKeys.length + conditions.length === 0 && !pending;
}

/** Heads each day, and folds runs of bare feedings, but for those whose ids are in `unfolded`. */
export function toTimeline(entries: Entry[], unfolded: ReadonlySet<string>): TimelineRow[] {
  const folds = (entry: Entry): boolean => isBareFeeding(entry) && !unfolded.has(entry.id);
  const rows: TimelineRow[] = [];
  let newer: Entry | undefined;
  for (const entry of entries) {
    if (!newer || !isSameDay(newer.at, entry.at))
      rows.push({ kind: 'day', key: `day-${entry.id}`, at: entry.at });
    const last = rows.at(-1);
    if (folds(entry) && last?.kind === 'run') {
      last.entries.push(entry);
      last.oldest = entry;
    } else if (folds(entry) && last?.kind === 'entry' && folds(last.entry)) {
      rows.splice(-1, 1, {
        kind: 'run',
        key: `run-${last.key}`,
        newest: last.entry,
        oldest: entry,
        entries: [last.entry, entry],
      });
    } else {
      rows.push({ kind: 'entry', key: entry.id, entry });
    }
    newer = entry;
  }
  return rows;
}
