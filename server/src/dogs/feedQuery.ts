import type { Bbox } from '@kapitaso/contract/geo';
import { PAGE_SIZE } from '@kapitaso/contract/limits';

import { sql, when, type Db, type Sql } from '../db/database';
import { boxOf } from '../db/geometry';
import { PAGE_LIMIT } from '../db/paging';
import { cellsCovering } from '../map/grid';
import { estimateDogsIn } from '../map/queries';
import { CARD_COLUMNS, type CardRow } from './card';

export interface FeedCursor {
  section: 'missing' | 'strays';
  time: string;
  id: string;
  /** When the reader fetched their first page. */
  startedAt: string;
}

export interface FeedFilter {
  barangay?: string;
  bbox?: Bbox;
  followerId?: string;
  foundSince: Date;
  cursor?: FeedCursor;
  skip: number;
}

const SECTIONS = {
  missing: { holds: sql`status = 'missing'`, time: sql`last_seen_at` },
  strays: { holds: sql`status in ('active', 'found')`, time: sql`last_activity_at` },
};

// Up to this many dogs are quicker to gather and sort than to pick out of the country's feed.
const CROWD = 3000;

function sectionOf(name: FeedCursor['section'], filter: FeedFilter, crowded: boolean): Sql {
  const { barangay, bbox, followerId, cursor, skip } = filter;
  const { holds, time } = SECTIONS[name];
  const isMissing = name === 'missing';

  const matches = sql`
    select * from dogs where ${holds}
    ${when(!isMissing, () => sql`and (found_at is null or found_at > ${filter.foundSince})`)}
    ${when(barangay, (code) =>
      isMissing ? sql`and trail_barangays @> ${[code]}` : sql`and barangay_code = ${code}`,
    )}
    ${when(bbox, (box) =>
      // Adding 0 hides the index of places, which leaves the planner that of the feed.
      crowded
        ? sql`and ${boxOf(box)} @> point(lng + 0, lat)`
        : sql`and point(lng, lat) <@ ${boxOf(box)}`,
    )}
    ${when(followerId, (id) => sql`and id = any(array(select dog_id from follows where user_id = ${id}))`)}
    ${when(cursor, ({ startedAt }) => sql`and (sank_at is null or sank_at < ${startedAt})`)}
    ${when(cursor?.section === name && cursor, (from) => sql`and (${time}, id) < (${from.time}, ${from.id})`)}`;

  // `offset 0` has the matches found first, where walking the feed's order would pass many by.
  const gatherFirst = followerId ?? (barangay ? isMissing : bbox && !crowded);
  return sql`(
    select * from (${matches} ${when(gatherFirst, () => sql`offset 0`)}) matches
    order by ${time} desc, id desc
    ${skip > 0 ? sql`limit ${skip + PAGE_SIZE + 1}` : PAGE_LIMIT}
  )`;
}

/** Missing pets, then strays: each section comes from an index of its own, at any depth. */
export async function selectFeed(db: Db, filter: FeedFilter): Promise<CardRow[]> {
  const crowded = filter.bbox
    ? (await estimateDogsIn(db, cellsCovering(filter.bbox))) > CROWD
    : false;
  const reachedStrays = filter.cursor?.section === 'strays';
  return db.all(sql`
    select ${CARD_COLUMNS} from (
      select * from (
        ${when(!reachedStrays, () => sql`${sectionOf('missing', filter, crowded)} union all`)}
        ${sectionOf('strays', filter, crowded)}
      ) sections
      order by status <> 'missing',
        case status when 'missing' then last_seen_at else last_activity_at end desc, id desc
      ${PAGE_LIMIT} ${when(filter.skip, (skip) => sql`offset ${skip}`)}
    ) d`);
}
