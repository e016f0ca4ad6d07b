import type { Activity, NewActivity } from '@kapitaso/contract/activity';
import type { Page } from '@kapitaso/contract/fields';
import type { ActivityType } from '@kapitaso/contract/vocabulary';

import { read, write } from './api';
import { dogPath } from './dogs';

export const fetchActivity = (
  dogId: string,
  types?: ActivityType[],
  after?: string,
): Promise<Page<Activity>> => read(`${dogPath(dogId)}/activities`, { type: types?.join(), after });

export const createActivity = (dogId: string, entry: NewActivity): Promise<Activity> =>
  write('POST', `${dogPath(dogId)}/activities`, entry);

export const editNote = (activityId: string, note: string | null): Promise<Activity> =>
  write('PATCH', `/activities/${activityId}`, { note });

export const deleteActivity = (activityId: string): Promise<void> =>
  write('DELETE', `/activities/${activityId}`);
