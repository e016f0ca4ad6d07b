import type { DogCorrection } from '@kapitaso/contract/dogs';
import { foldText } from '@kapitaso/contract/text';
import type {
  CoatColour,
  DogKind,
  DogStatus,
  Sex,
  Temperament,
} from '@kapitaso/contract/vocabulary';

import { givenOr, sql, type Db, type Sql } from '../db/database';
import type { PlacedPin } from '../places/barangays';

/** Decides who hears of a dog. */
export interface DogPlace extends PlacedPin {
  id: string;
  trailBarangays: string[];
}

/** What rules need to know of a dog. */
export interface DogState extends DogPlace {
  kind: DogKind;
  status: DogStatus;
  createdBy: string | null;
  name: string | null;
  nameLocked: boolean;
  colours: CoatColour[];
  photoKeys: string[];
  isWithdrawn: boolean;
}

export interface DogRecord {
  id: string;
  kind: DogKind;
  createdBy: string;
  ownerPetId: string | null;
  name: string | null;
  sex: Sex;
  colours: CoatColour[];
  marks: string | null;
  temperament: Temperament | null;
  description: string | null;
  photoKeys: string[];
  pin: PlacedPin;
}

export const PLACE_COLUMNS = sql`
  id, lat, lng, barangay_code as "barangayCode", trail_barangays as "trailBarangays"`;

const STATE_COLUMNS = sql`
  ${PLACE_COLUMNS}, kind, status, created_by as "createdBy", name, name_locked as "nameLocked",
  colours, photo_keys as "photoKeys", withdrawn_at is not null as "isWithdrawn"`;

export const ALL_DOGS = sql`dogs`;

/** A few dogs, found first thanks to `offset 0`, where walking a list's order would pass many by. */
export function gathered(condition: Sql): Sql {
  return sql`(select * from dogs where ${condition} offset 0) dogs`;
}

export function selectDogState(db: Db, id: string): Promise<DogState | undefined> {
  return db.first(sql`select ${STATE_COLUMNS} from dogs where id = ${id}`);
}

/** Every write about a dog takes this lock first, so they happen one after another. */
export function lockDogState(tx: Db, id: string): Promise<DogState | undefined> {
  return tx.first(sql`select ${STATE_COLUMNS} from dogs where id = ${id} for no key update`);
}

/** Undefined if the id is taken. */
export function insertDog(db: Db, dog: DogRecord, now: Date): Promise<DogState | undefined> {
  const { pin } = dog;
  return db.first(sql`
    insert into dogs (
      id, kind, created_by, created_at, owner_pet_id, name, search_name, sex, colours, marks,
      temperament, description, photo_keys, lat, lng, barangay_code, last_activity_at
    ) values (
      ${dog.id}, ${dog.kind}, ${dog.createdBy}, ${now}, ${dog.ownerPetId}, ${dog.name},
      ${dog.name && foldText(dog.name)}, ${dog.sex}, ${dog.colours}, ${dog.marks},
      ${dog.temperament}, ${dog.description}, ${dog.photoKeys},
      ${pin.lat}, ${pin.lng}, ${pin.barangayCode}, ${now}
    )
    on conflict (id) do nothing
    returning ${STATE_COLUMNS}`);
}

export async function countTagsSince(db: Db, userId: string, since: Date): Promise<number> {
  const { count } = await db.one<{ count: number }>(sql`
    select count(*) from dogs
    where created_by = ${userId} and kind = 'stray' and created_at >= ${since}`);
  return count;
}

export async function updateDogDetails(db: Db, id: string, details: DogCorrection): Promise<void> {
  await db.run(sql`
    update dogs set
      name = ${givenOr(details.name, 'name')},
      search_name = ${givenOr(details.name && foldText(details.name), 'search_name')},
      sex = ${givenOr(details.sex, 'sex')},
      colours = ${givenOr(details.colours, 'colours')},
      marks = ${givenOr(details.marks, 'marks')},
      temperament = ${givenOr(details.temperament, 'temperament')},
      description = ${givenOr(details.description, 'description')},
      photo_keys = ${givenOr(details.photoKeys, 'photo_keys')}
    where id = ${id}`);
}

/** Records, or with null takes back, one of the events from which a dog's status follows. */
export async function setMilestone(
  db: Db,
  id: string,
  milestone: 'found' | 'died' | 'hidden',
  at: Date | null,
): Promise<void> {
  await db.run(sql`update dogs set ${sql.ref(`${milestone}_at`)} = ${at} where id = ${id}`);
}
