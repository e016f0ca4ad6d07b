import { z } from 'zod';

import { pageOf } from './fields';

export const alertSchema = z.object({
  id: z.string(),
  kind: z.enum([
    'sighting',
    'safeWithFinder',
    'lookAlike',
    'checkIn',
    'named',
    'found',
    'deceased',
    'hidden',
  ]),
  dogId: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  at: z.string(),
  read: z.boolean(),
});
export type Alert = z.infer<typeof alertSchema>;

/** GET /notifications. POST /notifications/read marks them all as read. */
export const inboxPageSchema = pageOf(alertSchema).extend({ unread: z.number() });
export type InboxPage = z.infer<typeof inboxPageSchema>;
