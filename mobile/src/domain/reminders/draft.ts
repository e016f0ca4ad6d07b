import { requiredLine } from '@kapitaso/contract/fields';
import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import { roundToNearestHours } from 'date-fns/roundToNearestHours';
import { z } from 'zod';

import { formProblem } from '@/domain/forms/formFields';

import { clockTimeOf, REPEATS } from './calendar';
import { REMINDER_TYPES, type ReminderDetails } from './reminder';

const TITLE_LIMIT = 60;

const fields = z.object({
  type: z.enum(REMINDER_TYPES),
  title: requiredLine(TITLE_LIMIT),
  firstAt: z
    .string()
    .nullable()
    .refine((moment): boolean => moment !== null, formProblem('required'))
    .pipe(z.string().refine((moment) => moment >= '1970', formProblem('invalid')))
    .transform((moment) => clockTimeOf(parseISO(moment))),
  repeat: z.enum(REPEATS),
});

type ReminderDraft = z.input<typeof fields>;

/** A repeat may start in the past, like last year's vaccine. A one-off there would never alert. */
export function reminderDraftSchema(
  saved: ReminderDetails | undefined,
): z.ZodType<ReminderDetails, ReminderDraft> {
  return fields.refine(
    ({ firstAt, repeat }) =>
      repeat !== 'none' ||
      firstAt > clockTimeOf(new Date()) ||
      (saved?.repeat === 'none' && saved.firstAt === firstAt),
    { ...formProblem('pastMoment'), path: ['firstAt'] },
  );
}

export function reminderDraftOf(saved: ReminderDetails | undefined, now: Date): ReminderDraft {
  return {
    type: saved?.type ?? 'vet',
    title: saved?.title ?? '',
    firstAt: saved?.firstAt ?? clockTimeOf(roundToNearestHours(addHours(now, 1))),
    repeat: saved?.repeat ?? 'none',
  };
}
