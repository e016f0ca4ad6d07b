import { z } from 'zod';

import {
  commaSeparated,
  idField,
  instantField,
  optionalPinShape,
  optionalText,
  pageQuerySchema,
  photoKeyField,
  photoKeysField,
  setOf,
  wholePinOrNone,
} from './fields';
import { TEXT_LIMITS } from './limits';
import { ACTIVITY_TYPES, CONDITIONS, LOGGED_ACTIVITY_TYPES } from './vocabulary';

/** POST /dogs/:id/activities */
export const newActivitySchema = z
  .object({
    clientId: idField,
    type: z.enum(LOGGED_ACTIVITY_TYPES),
    note: optionalText(TEXT_LIMITS.note),
    photoKey: photoKeyField.nullish(),
    /** For an entry with several photos, in place of `photoKey`. */
    photoKeys: photoKeysField.nullish(),
    conditions: setOf(z.enum(CONDITIONS)).nullish(),
    at: instantField.nullish(),
    withMe: z.boolean().nullish(),
    ...optionalPinShape,
  })
  .check(wholePinOrNone)
  .refine(({ type, lat }) => type !== 'sighting' || typeof lat === 'number', {
    error: 'A sighting needs a pin.',
    path: ['lat'],
  })
  .refine(({ photoKey, photoKeys }) => !photoKey || !photoKeys?.length, {
    error: 'Give photoKey or photoKeys, not both.',
    path: ['photoKeys'],
  });
export type NewActivity = z.infer<typeof newActivitySchema>;

/** PATCH /activities/:id */
export const noteEditSchema = z.object({ note: optionalText(TEXT_LIMITS.note).unwrap() });

/** GET /dogs/:id/activities */
export const activityQuerySchema = pageQuerySchema.extend({
  type: commaSeparated(setOf(z.enum(ACTIVITY_TYPES))).optional(),
  /** Only the "Safe with me" entries, of those that the caller may see. */
  withMe: z.stringbool().optional(),
});

export const activitySchema = z.object({
  id: z.string(),
  dogId: z.string(),
  type: z.enum(ACTIVITY_TYPES),
  /** For a `named` entry, the winning name. */
  note: z.string().nullable(),
  /** The first of `photoKeys`. */
  photoKey: z.string().nullable(),
  photoKeys: z.array(z.string()),
  conditions: z.array(z.enum(CONDITIONS)),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  barangay: z.string().nullable(),
  city: z.string().nullable(),
  at: z.string(),
  by: z.string().nullable(),
  mine: z.boolean(),
  edited: z.boolean(),
  /** The entry made by tagging a stray. It shares the dog's id. */
  first: z.boolean(),
  /** "Safe with me": listed for the owner and the finder alone. */
  withMe: z.boolean(),
});
export type Activity = z.infer<typeof activitySchema>;
