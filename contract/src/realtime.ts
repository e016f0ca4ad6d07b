import { z } from 'zod';

import { barangayCodeField, bboxField, idField } from './fields';
import { MOST_WATCHED_DOGS } from './limits';
import type { ErrorReply } from './errors';
import type { Alert } from './notifications';
import { DOG_STATUSES, type ActivityType, type DogStatus } from './vocabulary';

/** A socket hears of a dog that matches any one of `dogIds`, `bbox` and `barangay`. */
export const subscriptionSchema = z.object({
  type: z.literal('subscribe'),
  dogIds: z.array(idField).max(MOST_WATCHED_DOGS).nullish(),
  bbox: bboxField.nullish(),
  barangay: barangayCodeField.nullish(),
  /** Narrows `bbox` and `barangay` to the `dog.updated` events of dogs that have this status. */
  status: z.enum(DOG_STATUSES).nullish(),
  token: z.string().max(200).nullish(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** Says what changed and no more: readers fetch the rest under their own access. */
export type DogEvent =
  | { type: 'dog.updated'; dogId: string; status: DogStatus }
  | { type: 'activity.created'; dogId: string; activityId: string; activityType: ActivityType };

export type AlertEvent = { type: 'notification.created' } & Alert;

export type SocketMessage =
  { type: 'subscribed' } | ({ type: 'error' } & ErrorReply) | DogEvent | AlertEvent;
