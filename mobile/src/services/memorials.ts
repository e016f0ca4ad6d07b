import type { GalleryPhoto } from '@kapitaso/contract/dogs';
import type { Page } from '@kapitaso/contract/fields';
import type {
  CandleCount,
  DeathReport,
  DeathStanding,
  FullMemorial,
  Memorial,
  MemorialEdit,
  NewRemembrance,
  Remembrance,
} from '@kapitaso/contract/memorials';

import type { MemorialScope } from '@/domain/memorials';

import { read, write } from './api';
import { dogPath } from './dogs';

const memorialPath = (dogId: string): string => `${dogPath(dogId)}/memorial`;

export const fetchMemorials = (scope: MemorialScope, after?: string): Promise<Page<Memorial>> =>
  read('/memorials', { ...scope, after });

export const fetchMemorial = (dogId: string): Promise<FullMemorial> => read(memorialPath(dogId));

export const fetchGallery = (dogId: string, after?: string): Promise<Page<GalleryPhoto>> =>
  read(`${dogPath(dogId)}/photos`, { after });

export const reportDeath = (dogId: string, report: DeathReport): Promise<DeathStanding> =>
  write('POST', memorialPath(dogId), report);

export const editMemorial = (dogId: string, edit: MemorialEdit): Promise<FullMemorial> =>
  write('PATCH', memorialPath(dogId), edit);

export const undoDeath = (dogId: string): Promise<void> => write('DELETE', memorialPath(dogId));

export const lightCandle = (dogId: string): Promise<CandleCount> =>
  write('POST', `${memorialPath(dogId)}/candles`);

export const fetchRemembrances = (dogId: string, after?: string): Promise<Page<Remembrance>> =>
  read(`${memorialPath(dogId)}/messages`, { after });

export const createRemembrance = (dogId: string, message: NewRemembrance): Promise<Remembrance> =>
  write('POST', `${memorialPath(dogId)}/messages`, message);

export const deleteRemembrance = (messageId: string): Promise<void> =>
  write('DELETE', `/messages/${messageId}`);
