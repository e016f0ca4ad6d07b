import type { FieldProblem } from '@kapitaso/contract/fields';
import { barangaySchema } from '@kapitaso/contract/places';
import { z } from 'zod';

/** A key of `form.problems` in the strings. */
export type FormProblem = FieldProblem | 'photo' | 'pin' | 'choice' | 'pastMoment' | 'invalid';

/** Options for a zod check that only the app's forms make. */
export function formProblem(problem: FormProblem): { params: { problem: FormProblem } } {
  return { params: { problem } };
}

const placeSchema = z.object({ lat: z.number(), lng: z.number(), barangay: barangaySchema });

export const placeField = placeSchema
  .nullable()
  .refine((place): boolean => place !== null, formProblem('pin'))
  .pipe(placeSchema);

export const photosField = z.array(z.string());
export const requiredPhotosField = photosField.refine(
  (photos) => photos.length > 0,
  formProblem('photo'),
);
