import type { Profile } from '@kapitaso/contract/dogs';

import type { Caller } from '../accounts/callers';
import { sql, type Db, type Sql } from '../db/database';
import { deathReportsOf } from '../memorials/deathQueries';
import { pollOf } from '../polls/queries';
import { CARD_COLUMNS, LIFE_COLUMN, type CardRow } from './card';

export interface ProfileRow
  extends
    CardRow,
    Pick<
      Profile,
      'following' | 'poll' | 'life' | 'sightings' | 'recentPhotoKeys' | 'deathReports'
    > {
  createdBy: string | null;
  ownerPetId: string | null;
  isWithdrawn: boolean;
  trail: { id: string; lat: number; lng: number; at: string; code: string }[] | null;
  firstNote: { text: string; at: string; by: string | null; authorId: string | null } | null;
}

const MOST_TRAIL_SIGHTINGS = sql.lit(200);
const MOST_RECENT_PHOTOS = sql.lit(8);

/** The owner's pin, then the newest sightings in order of time. */
const TRAIL = sql`(
  select json_agg(
    json_build_object('id', id, 'lat', lat, 'lng', lng, 'at', at, 'code', barangay_code)
    order by id <> dog_id, at, seq
  )
  from (
    select * from activities where id = d.id
    union all (
      select * from activities where dog_id = d.id and public and lat is not null and id <> d.id
      order by at desc, seq desc limit ${MOST_TRAIL_SIGHTINGS}
    )
  ) pins
  where d.kind = 'missingPet'
)`;

/** The earliest tag note on the dog `d`. */
export const FIRST_NOTE = sql`(
  select json_build_object('text', a.note, 'at', a.at, 'authorId', a.created_by,
    'by', (select display_name from users where id = a.created_by))
  from activities a
  where a.dog_id = d.id and a.public and a.note is not null and a.type = 'tagNote'
  order by a.at, a.seq limit 1
)`;

function recentPhotos(mutedIds: string[]): Sql {
  return sql`array(
    select unnest(photo_keys) from (
      select photo_keys from activities
      where dog_id = d.id and public and photo_keys <> '{}'
        and (d.kind = 'missingPet' or (created_by = any(${mutedIds})) is not true)
      order by at desc, seq desc limit ${MOST_RECENT_PHOTOS}
    ) newest
    limit ${MOST_RECENT_PHOTOS}
  )`;
}

export function selectProfile(
  db: Db,
  id: string,
  viewer: Caller | null,
): Promise<ProfileRow | undefined> {
  const viewerId = viewer?.id ?? null;
  return db.first(sql`
    select ${CARD_COLUMNS}, ${LIFE_COLUMN}, d.sightings, d.created_by as "createdBy",
      d.owner_pet_id as "ownerPetId", d.withdrawn_at is not null as "isWithdrawn",
      exists (select from follows where dog_id = d.id and user_id = ${viewerId}) as following,
      ${pollOf(id, viewerId)} as poll,
      ${deathReportsOf(id, viewerId)} as "deathReports",
      ${TRAIL} as trail,
      ${FIRST_NOTE} as "firstNote",
      ${recentPhotos(viewer?.mutedIds ?? [])} as "recentPhotoKeys"
    from dogs d where d.id = ${id}`);
}
