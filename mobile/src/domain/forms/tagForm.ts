import { newStraySchema } from '@kapitaso/contract/dogs';
import type { z } from 'zod';

import { placeField, requiredPhotosField } from './formFields';

export const tagFormSchema = newStraySchema
  .pick({
    name: true,
    sex: true,
    colours: true,
    marks: true,
    temperament: true,
    note: true,
    conditions: true,
  })
  .extend({ photoKeys: requiredPhotosField, place: placeField });

export type TagDraft = z.input<typeof tagFormSchema>;
export type Tag = z.output<typeof tagFormSchema>;

export const BLANK_TAG: TagDraft = {
  photoKeys: [],
  place: null,
  colours: [],
  note: '',
  conditions: [],
  name: '',
  sex: null,
  marks: '',
  temperament: null,
};
