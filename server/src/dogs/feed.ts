import { z } from 'zod';

import type { Dog, FeedQuery } from '@kapitaso/contract/dogs';
import { idField, type Page } from '@kapitaso/contract/fields';
import { FOUND_IN_FEED_MS, PAGE_SIZE } from '@kapitaso/contract/limits';

import type { Caller } from '../accounts/callers';
import { shift } from '../clock';
import type { Context } from '../context';
import { instantPart, readCursor, toPage } from '../db/paging';
import { shareReads } from '../db/sharedReads';
import { Refusal } from '../refusal';
import { toDog } from './card';
import { selectFeed, type FeedCursor, type FeedFilter } from './feedQuery';

const cursorSchema = z
  .tuple([z.enum(['missing', 'strays']), instantPart, idField, instantPart])
  .transform(([section, time, id, startedAt]): FeedCursor => ({ section, time, id, startedAt }));

type FeedReader = (viewer: Caller | null, query: FeedQuery) => Promise<Page<Dog>>;

export function createFeedReader({ db, clock }: Context): FeedReader {
  const select = shareReads((filter: Omit<FeedFilter, 'foundSince'>) =>
    selectFeed(db, { ...filter, foundSince: shift(clock.now(), -FOUND_IN_FEED_MS) }),
  );

  return async (viewer, { barangay, bbox, followed, after, page = 1 }) => {
    if (followed && !viewer) throw new Refusal('unauthorized');
    const now = clock.now();
    const cursor = readCursor(cursorSchema, after);
    const followerId = followed ? viewer?.id : undefined;
    const skip = cursor ? 0 : (page - 1) * PAGE_SIZE;
    const rows = await select({ barangay, bbox, followerId, cursor, skip });

    const startedAt = cursor?.startedAt ?? now.toISOString();
    return toPage(
      rows,
      (row) => toDog(row, viewer, now),
      ({ id, status, lastSeenAt, lastActivityAt }) =>
        status === 'missing' && lastSeenAt
          ? ['missing', lastSeenAt, id, startedAt]
          : ['strays', lastActivityAt, id, startedAt],
    );
  };
}
