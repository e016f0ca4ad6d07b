import { newActivitySchema } from '@kapitaso/contract/activity';
import { maskContacts } from '@kapitaso/contract/contactMask';
import { newMissingPetSchema, type Profile } from '@kapitaso/contract/dogs';
import { instantField, requiredText } from '@kapitaso/contract/fields';
import { MINUTE_MS, TEXT_LIMITS } from '@kapitaso/contract/limits';
import { z } from 'zod';

import type { PrivatePet } from '@/domain/pets';

import { formProblem, photosField, placeField, requiredPhotosField } from './formFields';

/** A time that is read off the clock when the form is sent, however old its draft is. */
export const NOW = 'now';

/** A time that the server gave may be a little ahead of this phone's clock. */
const CLOCK_SLACK_MS = 5 * MINUTE_MS;

const momentField = z
  .string()
  .nullable()
  .refine((at): boolean => at !== null, formProblem('required'))
  .pipe(z.string())
  .transform((at) => (at === NOW ? new Date().toISOString() : at))
  .refine((at) => instantField.safeParse(at).success, formProblem('invalid'));

const hasPassed = (at: string): boolean => Date.parse(at) <= Date.now() + CLOCK_SLACK_MS;

const missingFields = newMissingPetSchema
  .pick({ name: true, sex: true, colours: true, marks: true, description: true })
  .extend({ photoKeys: requiredPhotosField, place: placeField, lastSeenAt: momentField });

export type MissingDraft = z.input<typeof missingFields>;

/** Exactly what becomes public. */
export type MissingDetails = z.output<typeof missingFields> &
  Pick<Profile, 'sex' | 'colours' | 'marks'>;

/** `acceptedAt` is a time that the server already holds, which a slow phone sees as the future. */
export function missingFormSchema(acceptedAt?: string): z.ZodType<MissingDetails, MissingDraft> {
  const lastSeenAt = momentField.refine(
    (at) => at === acceptedAt || hasPassed(at),
    formProblem('futureDate'),
  );
  return missingFields
    .extend({ lastSeenAt })
    .transform(({ name, sex, colours, marks, description, ...rest }) => ({
      ...rest,
      name: maskContacts(name),
      sex: sex ?? 'unknown',
      colours: colours ?? [],
      marks: marks ? maskContacts(marks) : null,
      description: maskContacts(description),
    }));
}

export function draftFromPet(pet: PrivatePet): MissingDraft {
  const { name, photo, sex, colours, marks, breed } = pet;
  return {
    name,
    sex,
    colours,
    marks,
    description: breed,
    photoKeys: photo ? [photo] : [],
    place: null,
    lastSeenAt: NOW,
  };
}

/** The owner corrects their own pin and time, which start the trail, and not a sighting's. */
export function draftFromProfile(pet: Profile): MissingDraft {
  const { sex, colours, marks, photoKeys, startBarangay: barangay } = pet;
  const [start] = pet.trail;
  return {
    name: pet.name ?? '',
    sex,
    colours,
    marks,
    description: pet.description ?? '',
    photoKeys,
    place: start && barangay ? { lat: start.lat, lng: start.lng, barangay } : null,
    lastSeenAt: start?.at ?? null,
  };
}

export const iSawThemSchema = z.object({
  place: placeField,
  at: momentField.refine(hasPassed, formProblem('futureDate')),
  withMe: z.boolean(),
  note: newActivitySchema.shape.note,
  photoKeys: photosField,
});
export type Sighting = z.output<typeof iSawThemSchema>;

export const BLANK_SIGHTING: z.input<typeof iSawThemSchema> = {
  place: null,
  at: NOW,
  withMe: false,
  note: '',
  photoKeys: [],
};

export const ownerUpdateSchema = z.object({
  type: z.literal('tagNote'),
  note: requiredText(TEXT_LIMITS.note),
  photoKeys: photosField,
});
