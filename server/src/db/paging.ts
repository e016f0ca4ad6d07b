import { z } from 'zod';

import { idField, type Page } from '@kapitaso/contract/fields';
import { PAGE_SIZE } from '@kapitaso/contract/limits';

import { Refusal } from '../refusal';
import { sql } from './database';

/** One row more than a page, which tells whether another page follows. */
export const PAGE_LIMIT = sql`limit ${sql.lit(PAGE_SIZE + 1)}`;

export const instantPart = z.iso.datetime({ precision: 3 }).refine((instant) => instant >= '1970');
export const numberPart = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);

/** The cursor of a list that is in order of arrival. */
export const seqCursor = z.tuple([numberPart]).transform(([seq]) => seq);

/** The cursor of a list of dogs in order of some time. */
export const timeCursor = z.tuple([instantPart, idField]).transform(([at, id]) => ({ at, id }));

export function readCursor<Cursor>(
  schema: z.ZodType<Cursor>,
  after: string | undefined,
): Cursor | undefined {
  if (!after) return undefined;
  const parsed = schema.safeParse(Buffer.from(after, 'base64url').toString().split('|'));
  if (!parsed.success) throw new Refusal('invalid', 'after: Pass back the `next` of a page.');
  return parsed.data;
}

export function toPage<Row, Item>(
  rows: Row[],
  toItem: (row: Row) => Item,
  cursorOf: (row: Row) => (string | number)[],
): Page<Item> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(toItem),
    next: last ? Buffer.from(cursorOf(last).join('|')).toString('base64url') : null,
  };
}
