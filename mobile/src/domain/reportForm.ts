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

/** An incorrect sighting counts toward hiding a whole stray, so it is not offered on one post. */
export function reasonsFor({ kind, status }: Dog, post: PostReference): ReportReason[] {
  const aboutSightings =
    kind === 'missingPet' || (status === 'active' && subjectOf(post) === 'profile');
  return REPORT_REASONS.filter((reason) => aboutSightings || reason !== 'incorrectSighting');
}
