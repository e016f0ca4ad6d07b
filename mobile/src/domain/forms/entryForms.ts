import { newActivitySchema } from '@kapitaso/contract/activity';
import { z } from 'zod';

import { formProblem, photosField, placeField } from './formFields';

const { note, conditions } = newActivitySchema.shape;

export const CARE_TYPES = ['feeding', 'vetVisit'] as const;

export const noteOnlySchema = z.object({ note });

export const careFormSchema = z.object({ type: z.enum(CARE_TYPES), note, photoKeys: photosField });

export const noteFormSchema = z
  .object({ type: z.literal('tagNote'), note, conditions, photoKeys: photosField })
  .refine((entry) => Boolean(entry.note || entry.conditions?.length || entry.photoKeys.length), {
    ...formProblem('required'),
    path: ['note'],
  });

export const seenFormSchema = z.object({
  type: z.literal('sighting'),
  place: placeField,
  note,
  photoKeys: photosField,
});
