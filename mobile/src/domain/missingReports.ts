import type { Dog, NewMissingPet, OwnReport, Profile } from '@kapitaso/contract/dogs';
import { DAY_MS, FOUND_IN_FEED_MS, HOUR_MS, MINUTE_MS } from '@kapitaso/contract/limits';

import type { OutboxItem, OutboxItemOf } from './outbox/items';

export type UnsentReport = OutboxItemOf<'dog'> & { body: NewMissingPet };

export const missingDraftKey = (petId: string): string => `missing:${petId}`;

export function unsentReportOf(petId: string, items: OutboxItem[]): UnsentReport | undefined {
  return items.find(
    (item): item is UnsentReport => 'ownerPetId' in item.body && item.body.ownerPetId === petId,
  );
}

/** A report that a moderator has hidden is still the one open report that a pet may have. */
function isOpenReport({ status }: Pick<Dog, 'status'>): boolean {
  return status === 'missing' || status === 'hidden';
}

/** Open, or good news that the feed still carries. */
export function isCurrentReport(report: Pick<Dog, 'status' | 'foundAt'>, now: Date): boolean {
  if (report.status !== 'found' || !report.foundAt) return isOpenReport(report);
  return now.getTime() - Date.parse(report.foundAt) < FOUND_IN_FEED_MS;
}

/**
 * `linked` is the public profile that the pet points at, which is fresher than the account's
 * list and needs no sign-in. Only the list knows of a hidden report, or one with no link.
 */
export function openReportOf(
  petId: string,
  linked: Dog | undefined,
  listed: OwnReport[],
): Dog | undefined {
  const others = listed.filter(({ id, ownerPetId }) => ownerPetId === petId && id !== linked?.id);
  return [linked ?? [], others].flat().find(isOpenReport);
}

interface Homecoming {
  away: { unit: 'minutes' | 'hours' | 'days'; count: number };
  sightings: number;
  barangays: number;
}

function spanOf(ms: number): Homecoming['away'] {
  if (ms >= 2 * DAY_MS) return { unit: 'days', count: Math.floor(ms / DAY_MS) };
  if (ms >= HOUR_MS) return { unit: 'hours', count: Math.floor(ms / HOUR_MS) };
  return { unit: 'minutes', count: Math.max(1, Math.floor(ms / MINUTE_MS)) };
}

/** The time away runs from when the owner last saw the pet, and not from the last sighting. */
export function homecomingOf(
  { trail, sightings, createdAt }: Pick<Profile, 'trail' | 'sightings' | 'createdAt'>,
  foundAt: string,
): Homecoming {
  return {
    away: spanOf(Date.parse(foundAt) - Date.parse(trail[0]?.at ?? createdAt)),
    sightings,
    barangays: new Set(trail.map(({ barangay }) => barangay)).size,
  };
}
