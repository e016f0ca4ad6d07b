import { z } from 'zod';

import { dogSchema, lifeSchema } from './dogs';
import {
  barangayCodeField,
  dateField,
  idField,
  optionalLine,
  pageQuerySchema,
  requiredText,
} from './fields';
import { TEXT_LIMITS } from './limits';
import { DOG_STATUSES } from './vocabulary';

/** POST /dogs/:id/memorial */
export const deathReportSchema = z.object({
  clientId: idField,
  story: requiredText(TEXT_LIMITS.story),
  passedOn: dateField.nullish(),
});
export type DeathReport = z.infer<typeof deathReportSchema>;

export const deathStandingSchema = z.object({
  status: z.enum(DOG_STATUSES),
  confirmations: z.number(),
});
export type DeathStanding = z.infer<typeof deathStandingSchema>;

/** PATCH /dogs/:id/memorial */
export const memorialEditSchema = deathReportSchema.omit({ clientId: true }).partial();
export type MemorialEdit = z.infer<typeof memorialEditSchema>;

/** GET /memorials. With `today=true`, only the dogs that have an occasion today in Manila. */
export const memorialQuerySchema = pageQuerySchema.extend({
  barangay: barangayCodeField.optional(),
  q: optionalLine(TEXT_LIMITS.search),
  today: z.stringbool().optional(),
});

export const memorialSchema = z.object({
  dog: dogSchema,
  /** Null once a moderator has removed it, or for a reader who hid its author's posts. */
  story: z.string().nullable(),
  passedOn: z.string().nullable(),
  createdAt: z.string(),
  candles: z.number(),
  life: lifeSchema,
  occasion: z.enum(['fortiethDay', 'anniversary', 'undas']).nullable(),
});
export type Memorial = z.infer<typeof memorialSchema>;

/** GET and PATCH /dogs/:id/memorial answer with this. */
export const fullMemorialSchema = memorialSchema.extend({
  storyBy: z.string().nullable(),
  canEdit: z.boolean(),
  canUndo: z.boolean(),
  litToday: z.boolean(),
  /** How many people gave `life.feedings`. */
  feeders: z.number(),
  firstTagged: z.object({ at: z.string(), barangay: z.string(), city: z.string() }),
  firstNote: z.string().nullable(),
  naming: z.object({ at: z.string(), votes: z.number(), voters: z.number() }).nullable(),
});
export type FullMemorial = z.infer<typeof fullMemorialSchema>;

/** POST /dogs/:id/memorial/messages. Its author removes one with DELETE /messages/:id. */
export const newRemembranceSchema = z.object({
  clientId: idField,
  text: requiredText(TEXT_LIMITS.remembrance),
});
export type NewRemembrance = z.infer<typeof newRemembranceSchema>;

export const remembranceSchema = z.object({
  id: z.string(),
  text: z.string(),
  at: z.string(),
  by: z.string().nullable(),
  mine: z.boolean(),
});
export type Remembrance = z.infer<typeof remembranceSchema>;

/** POST /dogs/:id/memorial/candles */
export const candleCountSchema = z.object({ candles: z.number() });
export type CandleCount = z.infer<typeof candleCountSchema>;
