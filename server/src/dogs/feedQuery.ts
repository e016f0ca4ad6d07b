import type { Bbox } from '@kapitaso/contract/geo';
import { PAGE_SIZE } from '@kapitaso/contract/limits';

import { allAsJson, sql, when, type Db, type Sql } from '../db/database';
import { boxOf } from '../db/geometry';
import { PAGE_LIMIT } from '../db/paging';
import { cellsCovering } from '../map/grid';
import { estimateDogsIn } from '../map/queries';
import { CARD_COLUMNS, type CardRow } from './card';
import { ALL_DOGS, gathered } from './queries';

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
const CROWD = 400;

/** In a form that the feed's own index can check. */
function liesIn([west, south, east, north]: Bbox): Sql {
  return sql`lng between ${west} and ${east} and lat between ${south} and ${north}`;
}

function sectionOf(name: FeedCursor['section'], filter: FeedFilter, crowded: boolean): Sql {
  const { barangay, bbox, followerId, cursor, skip } = filter;
  const { holds, time } = SECTIONS[name];
  const isMissing = name === 'missing';
  const inBarangay = when(barangay, (code) =>
    isMissing ? sql`and trail_barangays @> array[${code}]` : sql`and barangay_code = ${code}`,
  );

  function candidates(): Sql {
    if (followerId) {
      return gathered(
        sql`id = any(array(select dog_id from follows where user_id = ${followerId}))`,
      );
    }
    if (barangay) return isMissing ? gathered(sql`${holds} ${inBarangay}`) : ALL_DOGS;
    return bbox && !crowded
      ? gathered(sql`${holds} and point(lng, lat) <@ ${boxOf(bbox)}`)
      : ALL_DOGS;
  }

  // Dogs that are only skipped are counted in the index, which takes asking for the id alone.
  return sql`(
    select ${skip > 0 ? sql`id` : sql`*`} from ${candidates()} where ${holds} ${inBarangay}
    ${when(!isMissing, () => sql`and (found_at is null or found_at > ${filter.foundSince})`)}
    ${when(bbox, (box) => sql`and ${liesIn(box)}`)}
    ${when(cursor, ({ startedAt }) => sql`and (sank_at is null or sank_at < ${startedAt})`)}
    ${when(cursor?.section === name && cursor, (from) => sql`and (${time}, id) < (${from.time}, ${from.id})`)}
    order by ${time} desc, id desc
    ${skip > 0 ? sql`limit ${skip + PAGE_SIZE + 1}` : PAGE_LIMIT}
  )`;
}

/** Missing pets, then strays: each section comes from an index of its own, at any depth. */
export async function selectFeed(db: Db, filter: FeedFilter): Promise<CardRow[]> {
  const { bbox, cursor, skip } = filter;
  const crowded = bbox ? (await estimateDogsIn(db, cellsCovering(bbox))) > CROWD : false;
  // Parts with a limit never run in parallel, so they come one after the other with no sort.
  const page = sql`
    select * from (
      ${when(cursor?.section !== 'strays', () => sql`${sectionOf('missing', filter, crowded)} union all`)}
      ${sectionOf('strays', filter, crowded)}
    ) sections ${PAGE_LIMIT}`;
  const dogs =
    skip > 0
      ? sql`(${page} offset ${skip}) page, lateral (select * from dogs where id = page.id offset 0)`
      : sql`(${page})`;
  return allAsJson(db, sql`select ${CARD_COLUMNS} from ${dogs} d`);
}
