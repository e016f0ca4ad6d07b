import { z } from 'zod';

import { roundCoordinate } from './geo';
import { PHOTO_LIMITS } from './limits';
import { cleanLine, cleanText, countCharacters } from './text';

/** What a form's field can get wrong; the app has a translation for each. */
export type FieldProblem = 'required' | 'tooLong' | 'email' | 'code' | 'pollName' | 'futureDate';

/** Options for a zod check: `error` is for API clients, `params` for the app's own wording. */
export function problem(
  name: FieldProblem,
  error: string,
  limit?: number,
): { error: string; params: { problem: FieldProblem; limit?: number } } {
  return { error, params: { problem: name, limit } };
}

type Cleaner = (typed: string) => string;
type Optional<Schema extends z.ZodType> = z.ZodOptional<
  z.ZodType<z.output<Schema> | null, z.input<Schema> | null>
>;

function boundedText(limit: number, clean: Cleaner): z.ZodString {
  return z
    .string()
    .overwrite(clean)
    .refine(
      (text) => countCharacters(text) <= limit,
      problem('tooLong', `Use at most ${limit} characters.`, limit),
    )
    .meta({ maxLength: limit });
}

export function requiredText(limit: number, clean: Cleaner = cleanText): z.ZodString {
  return boundedText(limit, clean).refine(
    (text) => text !== '',
    problem('required', 'This cannot be blank.'),
  );
}

/** Blank becomes null. Left out stays undefined, which a correction reads as "unchanged". */
export function optionalText(limit: number, clean: Cleaner = cleanText): Optional<z.ZodString> {
  return boundedText(limit, clean)
    .transform((text) => text || null)
    .nullable()
    .optional();
}

export const requiredLine = (limit: number): z.ZodString => requiredText(limit, cleanLine);
export const optionalLine = (limit: number): Optional<z.ZodString> =>
  optionalText(limit, cleanLine);

/** A list of choices in which a repeat counts once. */
export function setOf<Item extends z.ZodType>(item: Item): z.ZodArray<Item> {
  return z
    .array(item)
    .max(50)
    .overwrite((items) => [...new Set(items)]);
}

/** A query parameter that holds a comma-separated list. */
export function commaSeparated<Output>(list: z.ZodType<Output>): z.ZodType<Output, string> {
  return z
    .string()
    .transform((text): unknown =>
      text
        .split(',')
        .map((part) => part.trim())
        .filter(Boolean),
    )
    .pipe(list);
}

export const idField = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idField });

/** ISO 8601 lets "08:30:00+08:00" be written "08:30+0800" or "08:30+08", as some libraries do. */
function inFullForm(instant: string): string {
  return instant
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/([+-]\d\d):?(\d\d)?$/, (_, hours, minutes = '00') => `${hours}:${minutes}`);
}

export const instantField = z
  .string()
  .overwrite(inFullForm)
  .check(z.iso.datetime({ offset: true }))
  .refine((instant) => Date.parse(instant) >= 0, 'Use a time from 1970 on.');
export const dateField = z.iso.date().refine((date) => date >= '1970', 'Use a date from 1970 on.');

export const barangayCodeField = z
  .string()
  .trim()
  .regex(/^\d{10}$/, 'Use a 10-digit PSGC code.');

export const photoKeyField = z.string().regex(/^[\w.-]{1,100}$/, 'Use a key from POST /media.');
export const photoKeysField = setOf(photoKeyField).max(PHOTO_LIMITS.perPost);

const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);
const numeral = z.string().trim().min(1).transform(Number);

export const pinSchema = z.object({
  lat: latitude.overwrite(roundCoordinate),
  lng: longitude.overwrite(roundCoordinate),
  barangayCode: barangayCodeField.nullish(),
});
export type Pin = z.infer<typeof pinSchema>;

export const optionalPinShape = {
  lat: pinSchema.shape.lat.nullish(),
  lng: pinSchema.shape.lng.nullish(),
  barangayCode: pinSchema.shape.barangayCode,
};

export const wholePinOrNone = z.refine<{ lat?: number | null; lng?: number | null }>(
  ({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'),
  { error: 'A pin needs both lat and lng.', path: ['lat'] },
);

export const pointQuerySchema = z.object({
  lat: numeral.pipe(latitude),
  lng: numeral.pipe(longitude),
});

export const bboxField = z
  .tuple([longitude, latitude, longitude, latitude])
  .refine(
    ([west, south, east, north]) => west <= east && south <= north,
    'Give west, south, east, north, in that order.',
  );
export const bboxQueryField = commaSeparated(
  z
    .array(numeral)
    .transform((edges): unknown => edges)
    .pipe(bboxField),
);

export const pageQuerySchema = z.object({ after: z.string().max(200).optional() });

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}
