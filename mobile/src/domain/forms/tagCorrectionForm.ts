import { dogCorrectionSchema, type DogCorrection, type Profile } from '@kapitaso/contract/dogs';
import type { z } from 'zod';

import { canCorrectName } from '@/domain/naming';

import { tagFormSchema } from './tagForm';

export const tagCorrectionSchema = tagFormSchema
  .pick({ photoKeys: true, sex: true, marks: true, temperament: true })
  .extend({ name: dogCorrectionSchema.shape.name, colours: dogCorrectionSchema.shape.colours })
  .transform(({ sex, ...rest }): DogCorrection => ({ ...rest, sex: sex ?? 'unknown' }));

export function tagAsItStands(dog: Profile): z.input<typeof tagCorrectionSchema> {
  const { photoKeys, sex, colours, marks, temperament } = dog;
  const name = (canCorrectName(dog) && dog.name) || undefined;
  return { name, photoKeys, sex, colours, marks, temperament };
}
