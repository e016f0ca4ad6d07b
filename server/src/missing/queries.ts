import { LOOK_ALIKE_RULES } from '@kapitaso/contract/limits';

import { sql, type Db } from '../db/database';
import { CARD_COLUMNS, type CardRow } from '../dogs/card';

const IS_OPEN = sql`found_at is null and died_at is null`;

export function selectOwnReports(
  db: Db,
  ownerId: string,
): Promise<(CardRow & { ownerPetId: string })[]> {
  return db.all(sql`
    select ${CARD_COLUMNS}, owner_pet_id as "ownerPetId" from dogs d
    where created_by = ${ownerId} and kind = 'missingPet' and withdrawn_at is null
    order by ${IS_OPEN} desc, created_at desc limit 100`);
}

export function selectOpenReportIds(db: Db, ownerId: string): Promise<string[]> {
  return db.column(sql`
    select id from dogs
    where created_by = ${ownerId} and kind = 'missingPet' and withdrawn_at is null and ${IS_OPEN}`);
}

/** The row stays, without the owner's words and photos, so that no resend publishes it again. */
export async function markWithdrawn(db: Db, id: string, now: Date): Promise<void> {
  await db.run(sql`
    update dogs set withdrawn_at = ${now}, marks = null, description = null, photo_keys = '{}'
    where id = ${id}`);
}

export function selectSighterIds(db: Db, dogId: string): Promise<string[]> {
  return db.column(sql`
    select distinct created_by from activities
    where dog_id = ${dogId} and type = 'sighting' and not deleted and created_by is not null`);
}

/** Counts one of today's look-alike alerts. Gives the owner to tell, unless the day's are spent. */
export function claimLookAlikeAlert(
  db: Db,
  petId: string,
  taggerId: string | null,
  today: string,
): Promise<string[]> {
  return db.column(sql`
    insert into look_alike_tallies as t (dog_id, day, alerts)
    select id, ${today}, 1 from dogs where id = ${petId} and created_by <> ${taggerId}
    on conflict (dog_id) do update
      set day = excluded.day, alerts = case t.day when excluded.day then t.alerts + 1 else 1 end
      where t.day <> excluded.day or t.alerts < ${LOOK_ALIKE_RULES.alertsPerDay}
    returning (select created_by from dogs where id = t.dog_id)`);
}
