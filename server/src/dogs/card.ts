import type { Dog } from '@kapitaso/contract/dogs';
import { CONDITION_SHOWN_MS } from '@kapitaso/contract/limits';
import { CONDITIONS, type Condition } from '@kapitaso/contract/vocabulary';

import type { Caller } from '../accounts/callers';
import { asIso, sql } from '../db/database';
import { barangayOf } from '../places/barangays';
import { isMuted } from './privacy';

export interface CardRow extends Omit<Dog, 'barangay' | 'city' | 'conditions'> {
  latestNoteBy: string | null;
  conditionsNoted: Partial<Record<Condition, number>> | null;
}

/** A CardRow, from the table `dogs` under the name `d`. */
export const CARD_COLUMNS = sql`
  d.id, d.kind, d.status, d.name, d.name_locked as "nameLocked", d.sex,
  d.colours, d.marks, d.temperament, d.description,
  d.photo_keys as "photoKeys", d.lat, d.lng, d.barangay_code as "barangayCode",
  ${asIso(sql`d.last_activity_at`)} as "lastActivityAt", ${asIso(sql`d.created_at`)} as "createdAt",
  ${asIso(sql`d.last_seen_at`)} as "lastSeenAt", ${asIso(sql`d.last_fed_at`)} as "lastFedAt",
  ${asIso(sql`d.found_at`)} as "foundAt",
  d.latest_note as "latestNote", d.latest_note_by as "latestNoteBy",
  d.conditions_noted as "conditionsNoted"`;

/** The `life` of a profile or a memorial, from the same table. */
export const LIFE_COLUMN = sql`
  json_build_object('feedings', d.feedings, 'vetVisits', d.vet_visits, 'carers', d.carers) as life`;

function currentConditions(noted: CardRow['conditionsNoted'], now: Date): Condition[] {
  if (!noted) return [];
  const since = now.getTime() - CONDITION_SHOWN_MS;
  return CONDITIONS.filter((condition) => (noted[condition] ?? 0) > since);
}

export function toDog(row: CardRow, viewer: Caller | null, now: Date): Dog {
  const barangay = barangayOf(row.barangayCode);
  return {
    id: row.id,
    kind: row.kind,
    status: row.status,
    name: row.name,
    nameLocked: row.nameLocked,
    sex: row.sex,
    colours: row.colours,
    marks: row.marks,
    temperament: row.temperament,
    description: row.description,
    photoKeys: row.photoKeys,
    lat: row.lat,
    lng: row.lng,
    barangayCode: barangay.code,
    barangay: barangay.name,
    city: barangay.city,
    lastActivityAt: row.lastActivityAt,
    lastSeenAt: row.lastSeenAt,
    lastFedAt: row.lastFedAt,
    foundAt: row.foundAt,
    latestNote: isMuted(row, viewer, row.latestNoteBy) ? null : row.latestNote,
    conditions: currentConditions(row.conditionsNoted, now),
    createdAt: row.createdAt,
  };
}
