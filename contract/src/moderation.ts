import { z } from 'zod';

import { dogSchema } from './dogs';
import { idField, optionalText, pageQuerySchema, photoKeyField } from './fields';
import { TEXT_LIMITS } from './limits';
import { REPORT_REASONS } from './vocabulary';

/**
 * One post on a dog; with no field set, the profile itself. POST /dogs/:id/mutes takes this to
 * hide its author's posts from the caller, and DELETE /account/mutes shows everyone again.
 */
export const postReferenceSchema = z.object({
  activityId: idField.nullish(),
  messageId: idField.nullish(),
  photoKey: photoKeyField.nullish(),
  story: z.boolean().nullish(),
});
export type PostReference = z.infer<typeof postReferenceSchema>;

/** POST /dogs/:id/reports */
export const newReportSchema = postReferenceSchema.extend({
  clientId: idField,
  reason: z.enum(REPORT_REASONS),
  note: optionalText(TEXT_LIMITS.reportNote),
});
export type NewReport = z.infer<typeof newReportSchema>;

const reportSchema = z.object({
  id: z.string(),
  reason: z.enum(REPORT_REASONS),
  note: z.string().nullable(),
  at: z.string(),
  /** The post that was reported; null for the profile as a whole. */
  post: z
    .object({
      kind: z.enum(['activity', 'message', 'photo', 'story']),
      text: z.string().nullable(),
      photoKeys: z.array(z.string()),
    })
    .nullable(),
});
export type Report = z.infer<typeof reportSchema>;

/** GET /moderation/queue. With `hidden=true`, every hidden dog, with or without open reports. */
export const queueQuerySchema = pageQuerySchema.extend({ hidden: z.stringbool().optional() });
export const queueItemSchema = z.object({ dog: dogSchema, reports: z.array(reportSchema) });
export type QueueItem = z.infer<typeof queueItemSchema>;

/** POST /moderation/dogs/:id */
export const dogRulingSchema = z.object({ action: z.enum(['hide', 'restore', 'dismiss']) });
export type DogRuling = z.infer<typeof dogRulingSchema>;

/** POST /moderation/reports/:id: removes the reported post; `ban` also bans its author. */
export const postRulingSchema = z.object({ action: z.enum(['remove', 'ban']) });
export type PostRuling = z.infer<typeof postRulingSchema>;

/** The items of GET /moderation/log, newest first. */
export const rulingRecordSchema = z.object({
  id: z.string(),
  action: z.enum([
    ...dogRulingSchema.shape.action.options,
    ...postRulingSchema.shape.action.options,
  ]),
  dogId: z.string(),
  dogName: z.string().nullable(),
  by: z.string().nullable(),
  at: z.string(),
});
export type RulingRecord = z.infer<typeof rulingRecordSchema>;
