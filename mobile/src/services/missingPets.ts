import type { Activity } from '@kapitaso/contract/activity';
import type { NearbyDog, OwnReport, Profile } from '@kapitaso/contract/dogs';
import type { Page } from '@kapitaso/contract/fields';

import { read, write } from './api';
import { dogPath } from './dogs';

export const fetchOwnReports = (): Promise<Page<OwnReport>> => read('/account/missing-pets');

export const fetchLookAlikes = (dogId: string): Promise<Page<NearbyDog>> =>
  read(`${dogPath(dogId)}/look-alikes`);

export const fetchFinderReports = (dogId: string): Promise<Page<Activity>> =>
  read(`${dogPath(dogId)}/activities`, { withMe: true });

export const markFound = (dogId: string): Promise<Profile> =>
  write('POST', `${dogPath(dogId)}/found`);

export const withdrawReport = (dogId: string): Promise<void> => write('DELETE', dogPath(dogId));

export const dismissSighting = (activityId: string): Promise<void> =>
  write('POST', `/activities/${activityId}/dismiss`);
