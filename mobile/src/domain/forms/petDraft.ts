import { dateField, optionalLine, optionalText, requiredLine } from '@kapitaso/contract/fields';
import { TEXT_LIMITS } from '@kapitaso/contract/limits';
import { COAT_COLOURS, SEXES } from '@kapitaso/contract/vocabulary';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import type { PetDetails } from '@/domain/pets';

import { formProblem, photosField } from './formFields';

export const PET_LIMITS = { breed: 60, notes: 1000 } as const;

export const petDraftSchema = z
  .object({
    photos: photosField,
    name: requiredLine(TEXT_LIMITS.dogName),
    birthday: dateField
      .refine((day) => parseISO(day) <= new Date(), formProblem('futureDate'))
      .nullable(),
    sex: z.enum(SEXES).nullable(),
    breed: optionalLine(PET_LIMITS.breed),
    colours: z.array(z.enum(COAT_COLOURS)),
    marks: optionalLine(TEXT_LIMITS.marks),
    notes: optionalText(PET_LIMITS.notes),
  })
  .transform(({ photos, sex, breed, marks, notes, ...rest }): PetDetails => ({
    ...rest,
    photo: photos.at(-1) ?? null,
    sex: sex ?? 'unknown',
    breed: breed ?? '',
    marks: marks ?? '',
    notes: notes ?? '',
  }));

export function petDraftOf(pet: PetDetails | undefined): z.input<typeof petDraftSchema> {
  return {
    photos: pet?.photo ? [pet.photo] : [],
    name: pet?.name ?? '',
    birthday: pet?.birthday ?? null,
    sex: pet?.sex ?? null,
    breed: pet?.breed ?? '',
    colours: pet?.colours ?? [],
    marks: pet?.marks ?? '',
    notes: pet?.notes ?? '',
  };
}
