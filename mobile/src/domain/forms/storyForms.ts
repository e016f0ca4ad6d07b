import { manilaDate } from '@kapitaso/contract/manila';
import { deathReportSchema, newRemembranceSchema } from '@kapitaso/contract/memorials';
import { z } from 'zod';

import { formProblem } from './formFields';

const { story, passedOn } = deathReportSchema.shape;

export const storyFormSchema = z.object({
  story,
  passedOn: passedOn
    .unwrap()
    .refine((day) => day === null || day <= manilaDate(new Date()), formProblem('futureDate')),
});
export type Story = z.infer<typeof storyFormSchema>;

export const remembranceFormSchema = newRemembranceSchema.pick({ text: true });
