import { z } from 'zod';

import type { Activity } from '@kapitaso/contract/activity';
import type { GalleryPhoto } from '@kapitaso/contract/dogs';
import type { Page } from '@kapitaso/contract/fields';
import type { ActivityType, DogKind } from '@kapitaso/contract/vocabulary';

import type { Caller } from '../accounts/callers';
import type { Context } from '../context';
import { instantPart, numberPart, readCursor, toPage } from '../db/paging';
import { findVisibleDog } from '../dogs/guards';
import { mutedOn, shownAuthor } from '../dogs/privacy';
import { barangayOf } from '../places/barangays';
import { selectEntries, selectGallery, type EntryRow } from './queries';

const entryCursor = z.tuple([instantPart, numberPart]).transform(([at, seq]) => ({ at, seq }));
const galleryCursor = z
  .tuple([instantPart, numberPart, numberPart])
  .transform(([at, seq, place]) => ({ at, seq, place }));

export function toActivity(
  row: EntryRow,
  authorName: string | null,
  dog: { kind: DogKind },
  viewer: Caller | null,
): Activity {
  return {
    id: row.id,
    dogId: row.dogId,
    type: row.type,
    note: row.note,
    photoKey: row.photoKeys[0] ?? null,
    photoKeys: row.photoKeys,
    conditions: row.conditions,
    lat: row.lat,
    lng: row.lng,
    barangay: row.barangayCode && barangayOf(row.barangayCode).name,
    city: row.barangayCode && barangayOf(row.barangayCode).city,
    at: row.at,
    by: shownAuthor(dog, authorName),
    mine: row.createdBy === viewer?.id,
    edited: row.edited,
    first: row.id === row.dogId,
    withMe: row.withMe,
  };
}

export async function listActivity(
  ctx: Context,
  viewer: Caller | null,
  dogId: string,
  query: { type?: ActivityType[]; withMe?: boolean; after?: string },
): Promise<Page<Activity>> {
  const dog = await findVisibleDog(ctx, dogId, viewer);
  const rows = await selectEntries(ctx.db, {
    dogId,
    types: query.type,
    onlyWithMe: query.withMe,
    viewerId: viewer?.id ?? null,
    viewerIsOwner: dog.createdBy === viewer?.id,
    mutedIds: mutedOn(dog, viewer),
    cursor: readCursor(entryCursor, query.after),
  });
  return toPage(
    rows,
    (row) => toActivity(row, row.by, dog, viewer),
    ({ at, seq }) => [at, seq],
  );
}

export async function listPhotos(
  ctx: Context,
  viewer: Caller | null,
  dogId: string,
  after: string | undefined,
): Promise<Page<GalleryPhoto>> {
  const dog = await findVisibleDog(ctx, dogId, viewer);
  const cursor = readCursor(galleryCursor, after);
  return toPage(
    await selectGallery(ctx.db, dog, mutedOn(dog, viewer), cursor),
    ({ key, at }) => ({ key, at }),
    ({ at, seq, place }) => [at, seq, place],
  );
}
