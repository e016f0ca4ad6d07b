import { z } from 'zod';

import {
  barangayCodeField,
  bboxQueryField,
  commaSeparated,
  idField,
  instantField,
  optionalLine,
  optionalPinShape,
  optionalText,
  pageQuerySchema,
  photoKeysField,
  pinSchema,
  pointQuerySchema,
  requiredLine,
  requiredText,
  setOf,
  wholePinOrNone,
} from './fields';
import { LAST_NUMBERED_PAGE, TEXT_LIMITS } from './limits';
import { barangaySchema } from './places';
import { pollSchema } from './polls';
import {
  COAT_COLOURS,
  CONDITIONS,
  DOG_KINDS,
  DOG_STATUSES,
  SEXES,
  TEMPERAMENTS,
} from './vocabulary';

const coloursField = setOf(z.enum(COAT_COLOURS));

const newDogShape = {
  clientId: idField,
  photoKeys: photoKeysField.min(1),
  ...pinSchema.shape,
  sex: z.enum(SEXES).nullish(),
  colours: coloursField.nullish(),
  marks: optionalText(TEXT_LIMITS.marks),
};

export const newStraySchema = z.object({
  ...newDogShape,
  kind: z.literal('stray').optional(),
  name: optionalLine(TEXT_LIMITS.dogName),
  temperament: z.enum(TEMPERAMENTS).nullish(),
  note: optionalText(TEXT_LIMITS.note),
  conditions: setOf(z.enum(CONDITIONS)).nullish(),
  at: instantField.nullish(),
});
export type NewStray = z.infer<typeof newStraySchema>;

export const newMissingPetSchema = z.object({
  ...newDogShape,
  kind: z.literal('missingPet'),
  name: requiredLine(TEXT_LIMITS.dogName),
  ownerPetId: idField,
  lastSeenAt: instantField,
  description: requiredText(TEXT_LIMITS.description),
});
export type NewMissingPet = z.infer<typeof newMissingPetSchema>;

/** POST /dogs */
export const newDogSchema = z.discriminatedUnion('kind', [newStraySchema, newMissingPetSchema]);
export type NewDog = z.infer<typeof newDogSchema>;

/** PATCH /dogs/:id. On a missing pet, the pin and `lastSeenAt` correct the start of the trail. */
export const dogCorrectionSchema = z
  .object({
    name: newMissingPetSchema.shape.name.optional(),
    sex: z.enum(SEXES).optional(),
    colours: coloursField.optional(),
    marks: newDogShape.marks,
    temperament: newStraySchema.shape.temperament,
    description: newMissingPetSchema.shape.description.optional(),
    photoKeys: newDogShape.photoKeys.optional(),
    lastSeenAt: instantField.optional(),
    ...optionalPinShape,
  })
  .check(wholePinOrNone);
export type DogCorrection = z.infer<typeof dogCorrectionSchema>;

export const dogSchema = z.object({
  id: z.string(),
  kind: z.enum(DOG_KINDS),
  status: z.enum(DOG_STATUSES),
  name: z.string().nullable(),
  nameLocked: z.boolean(),
  sex: z.enum(SEXES),
  colours: z.array(z.enum(COAT_COLOURS)),
  marks: z.string().nullable(),
  temperament: z.enum(TEMPERAMENTS).nullable(),
  description: z.string().nullable(),
  photoKeys: z.array(z.string()),
  lat: z.number(),
  lng: z.number(),
  barangayCode: z.string(),
  barangay: z.string(),
  city: z.string(),
  lastActivityAt: z.string(),
  lastSeenAt: z.string().nullable(),
  lastFedAt: z.string().nullable(),
  foundAt: z.string().nullable(),
  latestNote: z.string().nullable(),
  conditions: z.array(z.enum(CONDITIONS)),
  createdAt: z.string(),
});
export type Dog = z.infer<typeof dogSchema>;

const trailPointSchema = z.object({
  /** The sighting behind this point; null for the owner's own last-seen pin. */
  activityId: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  at: z.string(),
  barangay: z.string(),
});
export type TrailPoint = z.infer<typeof trailPointSchema>;

/** Totals of a dog's public entries. `carers` are the people who fed it or took it to a vet. */
export const lifeSchema = z.object({
  feedings: z.number(),
  vetVisits: z.number(),
  carers: z.number(),
});

export const profileSchema = dogSchema.extend({
  mine: z.boolean(),
  following: z.boolean(),
  poll: pollSchema.nullable(),
  trail: z.array(trailPointSchema),
  ownerPetId: z.string().optional(),
  /** The barangay in which the trail starts, for the owner to correct. */
  startBarangay: barangaySchema.optional(),
  firstNote: z.object({ text: z.string(), at: z.string(), by: z.string().nullable() }).nullable(),
  life: lifeSchema,
  sightings: z.number(),
  /** The newest photos of public entries, shown after `photoKeys`. */
  recentPhotoKeys: z.array(z.string()),
  deathReports: z.object({ confirmations: z.number(), mine: z.boolean() }),
});
export type Profile = z.infer<typeof profileSchema>;

/** GET /dogs */
export const feedQuerySchema = pageQuerySchema.extend({
  barangay: barangayCodeField.optional(),
  bbox: bboxQueryField.optional(),
  followed: z.stringbool().optional(),
  page: z.coerce.number().int().min(1).max(LAST_NUMBERED_PAGE).optional(),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

/** GET /dogs/nearby */
export const nearbyQuerySchema = pointQuerySchema.extend({
  colours: commaSeparated(coloursField).optional(),
});

/** The items of GET /dogs/nearby and of the owner's GET /dogs/:id/look-alikes. */
export const nearbyDogSchema = dogSchema.extend({ distanceM: z.number() });
export type NearbyDog = z.infer<typeof nearbyDogSchema>;

/** `lookAlikes` are the missing pets beyond `items`, within 2 km, that share a colour. */
export const nearbyDogsSchema = z.object({
  items: z.array(nearbyDogSchema),
  lookAlikes: z.array(nearbyDogSchema),
});
export type NearbyDogs = z.infer<typeof nearbyDogsSchema>;

/** The items of GET /account/missing-pets: the caller's own reports, open ones first. */
export const ownReportSchema = dogSchema.extend({ ownerPetId: z.string() });
export type OwnReport = z.infer<typeof ownReportSchema>;

/** The items of GET /dogs/:id/photos: every public photo, oldest first. */
export const galleryPhotoSchema = z.object({ key: z.string(), at: z.string() });
export type GalleryPhoto = z.infer<typeof galleryPhotoSchema>;
