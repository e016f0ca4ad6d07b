import { newReportSchema, type PostReference } from '@kapitaso/contract/moderation';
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
