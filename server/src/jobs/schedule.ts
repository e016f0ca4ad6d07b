import { MINUTE_MS, SECOND_MS } from '@kapitaso/contract/limits';

import { mailSignInLinks, sweepSignInLinks } from '../accounts/signIn';
import { alertFollowers } from '../follows/following';
import { foldMapChanges } from '../map/queries';
import { sweepPhotos } from '../media/photos';
import { deliverAlerts } from '../notifications/delivery';
import { closeDuePolls } from '../polls/lifecycle';
import type { Job } from './runner';

export type JobName =
  | 'foldMapChanges'
  | 'closePolls'
  | 'alertFollowers'
  | 'pushAlerts'
  | 'mailAlerts'
  | 'mailSignInLinks'
  | 'sweepSignInLinks'
  | 'sweepPhotos';

/** A job comes after those that make work for it. */
export const JOBS: Record<JobName, Job> = {
  foldMapChanges: { everyMs: SECOND_MS, run: ({ db }) => foldMapChanges(db) },
  closePolls: { everyMs: 2 * SECOND_MS, run: closeDuePolls },
  alertFollowers: { everyMs: SECOND_MS / 2, run: alertFollowers },
  pushAlerts: { everyMs: 2 * SECOND_MS, run: (ctx) => deliverAlerts(ctx, 'push') },
  mailAlerts: { everyMs: 2 * SECOND_MS, run: (ctx) => deliverAlerts(ctx, 'mail') },
  mailSignInLinks: { everyMs: 2 * SECOND_MS, run: mailSignInLinks },
  sweepSignInLinks: { everyMs: 10 * MINUTE_MS, run: sweepSignInLinks },
  sweepPhotos: { everyMs: 10 * MINUTE_MS, run: sweepPhotos },
};
