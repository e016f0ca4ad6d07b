import type { Page } from '@kapitaso/contract/fields';
import type {
  DogRuling,
  PostReference,
  PostRuling,
  QueueItem,
  RulingRecord,
} from '@kapitaso/contract/moderation';

import { read, write } from './api';
import { dogPath } from './dogs';

export const muteAuthor = (dogId: string, post: PostReference): Promise<void> =>
  write('POST', `${dogPath(dogId)}/mutes`, post);

export const fetchQueue = (hidden: boolean, after?: string): Promise<Page<QueueItem>> =>
  read('/moderation/queue', { hidden, after });

export const fetchRulings = (after?: string): Promise<Page<RulingRecord>> =>
  read('/moderation/log', { after });

export const ruleOnDog = (dogId: string, ruling: DogRuling): Promise<void> =>
  write('POST', `/moderation${dogPath(dogId)}`, ruling);

export const ruleOnPost = (reportId: string, ruling: PostRuling): Promise<void> =>
  write('POST', `/moderation/reports/${reportId}`, ruling);
