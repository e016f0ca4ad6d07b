import type { ActivityType, Condition } from '@kapitaso/contract/vocabulary';

import { givenOr, sql, when, type Db, type Sql } from '../db/database';
import { PAGE_LIMIT } from '../db/paging';
import { PLACE_COLUMNS, type DogPlace, type DogState } from '../dogs/queries';
import type { PlacedPin } from '../places/barangays';

export interface EntryRecord {
  id: string;
  type: ActivityType | 'lastSeen';
  createdBy: string | null;
  at: Date;
  note?: string | null;
  photoKeys?: string[];
  conditions?: Condition[] | null;
  pin?: PlacedPin | null;
  withMe?: boolean;
  /** Whether the dog's followers are to be told. */
  isCheckIn?: boolean;
}

export interface EntryRow {
  id: string;
  seq: number;
  dogId: string;
  type: ActivityType;
  createdBy: string | null;
  at: string;
  note: string | null;
  photoKeys: string[];
  conditions: Condition[];
  lat: number | null;
  lng: number | null;
  barangayCode: string | null;
  withMe: boolean;
  edited: boolean;
  deleted: boolean;
}

interface EntryCursor {
  at: string;
  seq: number;
}

interface EntryFilter {
  dogId: string;
  types?: ActivityType[];
  onlyWithMe?: boolean;
  viewerId: string | null;
  viewerIsOwner: boolean;
  mutedIds: string[];
  cursor?: EntryCursor;
}

interface GalleryCursor extends EntryCursor {
  place: number;
}

const ENTRY_COLUMNS = sql`
  id, seq, dog_id as "dogId", type, created_by as "createdBy", at, note, photo_keys as "photoKeys",
  conditions, lat, lng, barangay_code as "barangayCode", with_me as "withMe", edited, deleted`;

export interface EntryWrite {
  dog: Pick<DogState, 'id' | 'status'>;
  entry: EntryRecord;
}

export type InsertedEntry = EntryRow & { dogWas: DogPlace };

/**
 * The whole of each write in one statement; triggers bring the dogs' summaries and the map up to
 * date. A result is undefined, with nothing written for it, if its id is taken, or its dog does not
 * have that status or is locked by another transaction.
 */
export async function insertEntries(
  db: Db,
  writes: EntryWrite[],
  now: Date,
): Promise<(InsertedEntry | undefined)[]> {
  const given = writes.map(({ dog, entry: { pin, ...entry } }) => ({
    ...pin,
    ...entry,
    dogId: dog.id,
    dogStatus: dog.status,
  }));
  const rows = await db.all<InsertedEntry>(sql`
    with given as (
      select g.*, to_json(dog) as "dogWas"
      from json_to_recordset(${JSON.stringify(given)}) as g (
        id uuid, "dogId" uuid, "dogStatus" text, type text, "createdBy" uuid, at timestamptz,
        note text, "photoKeys" text[], conditions text[], lat float8, lng float8,
        "barangayCode" text, "withMe" boolean, "isCheckIn" boolean
      ), lateral (
        select ${PLACE_COLUMNS} from dogs
        where id = g."dogId" and status = g."dogStatus" for no key update skip locked
      ) dog
    ), entry as (
      insert into activities (
        id, dog_id, type, created_by, at, note, photo_keys, conditions, lat, lng, barangay_code, with_me
      )
      select id, "dogId", type, "createdBy", at, note, coalesce("photoKeys", '{}'),
        coalesce(conditions, '{}'), lat, lng, "barangayCode", coalesce("withMe", false)
      from given
      on conflict (id) do nothing
      returning ${ENTRY_COLUMNS}
    ), written as (
      select distinct on (id) entry.*, "dogWas", "isCheckIn" from entry join given using (id, "dogId")
    ), check_in as (
      insert into check_ins (activity_id, arrived_at)
      select id, ${now}
      from written, lateral (select from follows where dog_id = "dogId" limit 1) followed
      where "isCheckIn" order by seq
    )
    select * from written`);

  // Of several writes with one id, the row goes to the first that could have made it.
  const unclaimed = new Map(rows.map((row) => [`${row.id} ${row.dogId} ${row.createdBy}`, row]));
  return given.map(({ id, dogId, createdBy }) => {
    const key = `${id} ${dogId} ${createdBy}`;
    const row = unclaimed.get(key);
    unclaimed.delete(key);
    return row;
  });
}

/** For a transaction that holds the dog's lock. */
export async function insertEntry(
  tx: Db,
  dog: EntryWrite['dog'],
  entry: EntryRecord,
  now: Date,
): Promise<InsertedEntry | undefined> {
  const [inserted] = await insertEntries(tx, [{ dog, entry }], now);
  return inserted;
}

/** Finds deleted entries too. */
export function selectEntry(db: Db, id: string): Promise<EntryRow | undefined> {
  return db.first(sql`
    select ${ENTRY_COLUMNS} from activities where id = ${id} and type <> 'lastSeen'`);
}

export function selectEntries(
  db: Db,
  filter: EntryFilter,
): Promise<(EntryRow & { by: string | null })[]> {
  const newest = (ofType: Sql): Sql => sql`
    select * from activities
    where dog_id = ${filter.dogId} and not deleted and ${ofType}
      and (not with_me or ${filter.viewerIsOwner} or created_by = ${filter.viewerId})
      and (created_by = any(${filter.mutedIds})) is not true
      ${when(filter.onlyWithMe, () => sql`and with_me and type = 'sighting'`)}
      ${when(filter.cursor, ({ at, seq }) => sql`and (at, seq) < (${at}, ${seq})`)}
    order by at desc, seq desc ${PAGE_LIMIT}`;

  // Each type is read by itself, so that a dog's few notes are found among thousands of feedings.
  const entries = filter.types?.length
    ? sql`
      select found.* from unnest(${filter.types}::text[]) wanted,
        lateral (${newest(sql`type = wanted`)}) found`
    : newest(sql`type <> 'lastSeen'`);

  return db.all(sql`
    select ${ENTRY_COLUMNS}, (select display_name from users u where u.id = a.created_by) as by
    from (${entries}) a order by at desc, seq desc ${PAGE_LIMIT}`);
}

/** The profile's own photos, dated by its first entry, among those of its public entries. */
export function selectGallery(
  db: Db,
  dog: DogState,
  mutedIds: string[],
  cursor: GalleryCursor | undefined,
): Promise<(GalleryCursor & { key: string })[]> {
  return db.all(sql`
    select key, at, seq, place from (
      select ${dog.photoKeys}::text[] as photo_keys, at, seq from activities where id = ${dog.id}
      union all (
        select photo_keys, at, seq from activities
        where dog_id = ${dog.id} and public and photo_keys <> '{}'
          and (created_by = any(${mutedIds})) is not true
          ${when(cursor, ({ at, seq, place }) => sql`and (at, seq, cardinality(photo_keys)) > (${at}, ${seq}, ${place}::bigint)`)}
        order by at, seq ${PAGE_LIMIT}
      )
    ) holders, unnest(photo_keys) with ordinality as photo (key, place)
    ${when(cursor, ({ at, seq, place }) => sql`where (at, seq, place) > (${at}, ${seq}, ${place})`)}
    order by at, seq, place ${PAGE_LIMIT}`);
}

export async function updateNote(
  db: Db,
  id: string,
  note: string | null,
  now: Date,
): Promise<void> {
  await db.run(sql`
    update activities set note = ${note}, edited = ${note !== null}, changed_at = ${now}
    where id = ${id}`);
}

export async function updateFirstEntry(
  db: Db,
  dogId: string,
  origin: Partial<PlacedPin> & { at?: Date },
  now: Date,
): Promise<void> {
  await db.run(sql`
    update activities set
      at = ${givenOr(origin.at, 'at')},
      lat = ${givenOr(origin.lat, 'lat')},
      lng = ${givenOr(origin.lng, 'lng')},
      barangay_code = ${givenOr(origin.barangayCode, 'barangay_code')},
      changed_at = ${now}
    where id = ${dogId}`);
}

const EMPTIED = sql`
  deleted = true, note = null, photo_keys = '{}', conditions = '{}',
  lat = null, lng = null, barangay_code = null`;

export async function emptyEntry(db: Db, id: string, now: Date): Promise<void> {
  await db.run(sql`update activities set ${EMPTIED}, changed_at = ${now} where id = ${id}`);
}

export async function emptyLaterEntries(db: Db, dogId: string, now: Date): Promise<void> {
  await db.run(sql`
    update activities set ${EMPTIED}, changed_at = ${now}
    where dog_id = ${dogId} and id <> dog_id and not deleted`);
}

export async function emptyEntriesOfType(
  db: Db,
  dogId: string,
  type: ActivityType,
  now: Date,
): Promise<void> {
  await db.run(sql`
    update activities set ${EMPTIED}, changed_at = ${now}
    where dog_id = ${dogId} and type = ${type} and not deleted`);
}
