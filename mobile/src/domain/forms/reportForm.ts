import type { Dog } from '@kapitaso/contract/dogs';
import { newReportSchema, type PostReference } from '@kapitaso/contract/moderation';
import { REPORT_REASONS, type ReportReason } from '@kapitaso/contract/vocabulary';
import { z } from 'zod';

import { formProblem } from './formFields';

const { reason, note } = newReportSchema.shape;

export const reportFormSchema = z.object({
  reason: reason
    .nullable()
    .refine((chosen): boolean => chosen !== null, formProblem('choice'))
    .pipe(reason),
  note,
});

export function subjectOf(
  post: PostReference,
): 'profile' | 'activity' | 'message' | 'photo' | 'story' {
  if (post.activityId) return 'activity';
  if (post.messageId) return 'message';
  if (post.photoKey) return 'photo';
  return post.story ? 'story' : 'profile';
}

/** Only a living dog's profile or one of its entries can be an incorrect sighting. */
export function reasonsFor({ status }: Dog, post: PostReference): ReportReason[] {
  const aboutSightings = status !== 'deceased' && subjectOf(post) !== 'photo';
  return REPORT_REASONS.filter((reason) => aboutSightings || reason !== 'incorrectSighting');
}
