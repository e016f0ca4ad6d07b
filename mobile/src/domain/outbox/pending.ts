import type { Activity } from '@kapitaso/contract/activity';
import type { Dog, Profile } from '@kapitaso/contract/dogs';

import { photosOf, type OutboxItem, type OutboxItemOf } from './items';

// How the server's records will look once the outbox is through.

export type MaybePending<Record> = Record & { pending?: boolean };

export function pendingProfile({
  body,
  barangay,
  queuedAt,
}: OutboxItemOf<'dog'>): MaybePending<Profile> {
  const { lat, lng } = body;
  const profile: MaybePending<Profile> = {
    pending: true,
    id: body.clientId,
    kind: 'stray',
    status: 'active',
    name: body.name ?? null,
    nameLocked: false,
    sex: body.sex ?? 'unknown',
    colours: body.colours ?? [],
    marks: body.marks ?? null,
    temperament: null,
    description: null,
    photoKeys: body.photoKeys,
    lat,
    lng,
    barangayCode: barangay.code,
    barangay: barangay.name,
    city: barangay.city,
    lastActivityAt: queuedAt,
    lastSeenAt: null,
    lastFedAt: null,
    foundAt: null,
    latestNote: null,
    conditions: [],
    createdAt: queuedAt,
    mine: true,
    following: false,
    poll: null,
    trail: [],
    firstNote: null,
    life: { feedings: 0, vetVisits: 0, carers: 0 },
    sightings: 0,
    recentPhotoKeys: [],
    deathReports: { confirmations: 0, mine: false },
  };
  if (body.kind === 'missingPet') {
    const { kind, description, lastSeenAt, ownerPetId } = body;
    const trail = [{ activityId: null, lat, lng, at: lastSeenAt, barangay: barangay.name }];
    return { ...profile, kind, status: 'missing', description, lastSeenAt, ownerPetId, trail };
  }
  return {
    ...profile,
    temperament: body.temperament ?? null,
    conditions: body.conditions ?? [],
    latestNote: body.note ?? null,
    firstNote: body.note ? { text: body.note, at: queuedAt, by: null } : null,
  };
}

export function pendingEntry(item: OutboxItem): MaybePending<Activity> | null {
  if (item.kind !== 'dog' && item.kind !== 'activity') return null;
  const { body } = item;
  if ('ownerPetId' in body) return null;
  const photoKeys = item.kind === 'activity' ? photosOf(item) : [];
  return {
    pending: true,
    id: item.id,
    dogId: item.dogId,
    type: 'type' in body ? body.type : 'tagNote',
    note: body.note ?? null,
    photoKey: photoKeys[0] ?? null,
    photoKeys,
    conditions: body.conditions ?? [],
    lat: body.lat ?? null,
    lng: body.lng ?? null,
    barangay: item.barangay?.name ?? null,
    city: item.barangay?.city ?? null,
    at: body.at ?? item.queuedAt,
    by: null,
    mine: true,
    edited: false,
    first: item.kind === 'dog',
    withMe: 'withMe' in body && body.withMe === true,
  };
}

/** A dog's entries, newest first, with those waiting to be sent and without those being deleted. */
export function entriesWithPending(
  dogId: string,
  sent: Activity[],
  outbox: OutboxItem[],
): MaybePending<Activity>[] {
  const items = outbox.filter((item) => item.dogId === dogId);
  if (items.length === 0) return sent;
  const sentIds = new Set(sent.map(({ id }) => id));
  const retracted = new Set(
    items.map((item) => item.kind === 'retraction' && item.body.activityId),
  );
  const pending = items.flatMap((item) => (sentIds.has(item.id) ? [] : (pendingEntry(item) ?? [])));
  return [...pending.reverse(), ...sent]
    .flatMap((entry) => {
      if (!retracted.has(entry.id)) return entry;
      return entry.first ? { ...entry, note: null } : [];
    })
    .sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
}

/** A card or profile as it stands once an entry is added. Adding it again changes nothing. */
export function dogWithEntry<Shown extends Dog>(dog: Shown, entry: Activity): Shown {
  if (entry.withMe) return dog;
  const isLatestFeeding =
    entry.type === 'feeding' &&
    (!dog.lastFedAt || Date.parse(entry.at) > Date.parse(dog.lastFedAt));
  return {
    ...dog,
    lastFedAt: isLatestFeeding ? entry.at : dog.lastFedAt,
    latestNote: entry.note ?? dog.latestNote,
    conditions: [...new Set([...dog.conditions, ...entry.conditions])],
  };
}

export function dogWithPending<Shown extends Dog>(dog: Shown, outbox: OutboxItem[]): Shown {
  return entriesWithPending(dog.id, [], outbox).reduceRight(dogWithEntry, dog);
}
