import { z } from 'zod';

import type { Dog, FeedQuery } from '@kapitaso/contract/dogs';
import { idField, type Page } from '@kapitaso/contract/fields';
import { FOUND_IN_FEED_MS, PAGE_SIZE } from '@kapitaso/contract/limits';

import type { Caller } from '../accounts/callers';
import { shift } from '../clock';
import type { Context } from '../context';
import { instantPart, readCursor, toPage } from '../db/paging';
import { Refusal } from '../refusal';
import { toDog } from './card';
import { selectFeed, type FeedCursor } from './feedQuery';

const cursorSchema = z
  .tuple([z.enum(['missing', 'strays']), instantPart, idField, instantPart])
  .transform(([section, time, id, startedAt]): FeedCursor => ({ section, time, id, startedAt }));

export async function readFeed(
  ctx: Context,
  viewer: Caller | null,
  query: FeedQuery,
): Promise<Page<Dog>> {
  const { barangay, bbox, followed, page = 1 } = query;
  if (followed && !viewer) throw new Refusal('unauthorized');
  const now = ctx.clock.now();
  const cursor = readCursor(cursorSchema, query.after);

  const rows = await selectFeed(ctx.db, {
    barangay,
    bbox,
    followerId: followed ? viewer?.id : undefined,
    foundSince: shift(now, -FOUND_IN_FEED_MS),
    cursor,
    skip: cursor ? 0 : (page - 1) * PAGE_SIZE,
  });

  const startedAt = cursor?.startedAt ?? now.toISOString();
  return toPage(
    rows,
    (row) => toDog(row, viewer, now),
    ({ id, status, lastSeenAt, lastActivityAt }) =>
      status === 'missing' && lastSeenAt
        ? ['missing', lastSeenAt, id, startedAt]
        : ['strays', lastActivityAt, id, startedAt],
  );
}
