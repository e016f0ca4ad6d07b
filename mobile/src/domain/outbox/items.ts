import type { NewActivity } from '@kapitaso/contract/activity';
import type { NewDog } from '@kapitaso/contract/dogs';
import type { ErrorReply } from '@kapitaso/contract/errors';
import type { NewRemembrance } from '@kapitaso/contract/memorials';
import type { NewReport } from '@kapitaso/contract/moderation';
import type { Barangay } from '@kapitaso/contract/places';

import { isDevicePhoto } from '@/domain/photos';

/** Something to tell the server about one dog. `barangay` names the pin while it is pending. */
export type Write = { dogId: string; dogName: string | null } & (
  | { kind: 'dog'; body: NewDog; barangay: Barangay }
  | { kind: 'activity'; body: NewActivity; barangay?: Barangay }
  | { kind: 'retraction'; body: { clientId: string; activityId: string } }
  | { kind: 'withdrawal'; body: { clientId: string } }
  | { kind: 'remembrance'; body: NewRemembrance }
  | { kind: 'report'; body: NewReport }
);

/** The server's last word on an item; `photo` is set when it was about one photo. */
export interface Objection extends ErrorReply {
  photo?: string;
}

export interface Progress {
  /** The server's key for each device photo uploaded so far. */
  uploaded: Record<string, string>;
  failures: number;
  /** When to try next; null while only the user can move it on. */
  dueAt: number | null;
  objection: Objection | null;
}

export type OutboxItem = Write & Progress & { id: string; queuedAt: string };

export type OutboxItemOf<Kind extends Write['kind']> = Extract<OutboxItem, { kind: Kind }>;

/** Times are moved to the server's clock: a slow phone's post would be buried as old news. */
export function toOutboxItem(write: Write, now: Date, serverAheadMs: number): OutboxItem {
  const corrected = (time: string | Date): string =>
    new Date(+new Date(time) + serverAheadMs).toISOString();
  const body = { ...write.body };
  if ('at' in body && body.at) body.at = corrected(body.at);
  if ('lastSeenAt' in body) body.lastSeenAt = corrected(body.lastSeenAt);
  return {
    ...({ ...write, body } as Write),
    id: body.clientId,
    queuedAt: corrected(now),
    uploaded: {},
    failures: 0,
    dueAt: 0,
    objection: null,
  };
}

export function photosOf({ body }: Write): string[] {
  return 'photoKeys' in body ? (body.photoKeys ?? []) : [];
}

export function swapPhotos<Item extends Write>(item: Item, swaps: Record<string, string>): Item {
  const photoKeys = photosOf(item).map((photo) => swaps[photo] ?? photo);
  return photoKeys.length === 0 ? item : { ...item, body: { ...item.body, photoKeys } };
}

const TYPED_FIELDS = ['name', 'marks', 'description', 'note', 'text'];

/** All that the user typed, so that a refusal loses none of it. */
export function typedTextOf({ body }: Write): string {
  const fields = new Map<string, unknown>(Object.entries(body));
  return TYPED_FIELDS.map((field) => fields.get(field))
    .filter(Boolean)
    .join('\n');
}

/** The oldest item of each dog: the only ones that may be sent. */
export function firstInLine(items: OutboxItem[]): OutboxItem[] {
  const byDog = new Map<string, OutboxItem>();
  for (const item of items) if (!byDog.has(item.dogId)) byDog.set(item.dogId, item);
  return [...byDog.values()];
}

/** What was posted on a dog whose own tag was refused waits for that tag to be mended. */
export function withoutStranded(items: OutboxItem[], refused: OutboxItem[]): OutboxItem[] {
  return items.filter(({ dogId }) => !refused.some(({ id }) => id === dogId));
}

export function photosToUpload(item: OutboxItem): string[] {
  return photosOf(item).filter((photo) => isDevicePhoto(photo) && !item.uploaded[photo]);
}

/** An item that looks unsent may be on its way, or its reply lost. */
export function mayHaveArrived(itemId: string, items: OutboxItem[]): boolean {
  return firstInLine(items).some((item) => item.id === itemId && photosToUpload(item).length === 0);
}

/** A photo that was refused would only be refused again. */
export const canBeHurried = ({ dueAt, objection }: OutboxItem): boolean =>
  dueAt !== 0 && !objection?.photo;
