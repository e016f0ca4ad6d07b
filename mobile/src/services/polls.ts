import type { Poll } from '@kapitaso/contract/polls';

import { write } from './api';

export const suggestName = (pollId: string, name: string): Promise<Poll> =>
  write('POST', `/polls/${pollId}/options`, { name });

export const castVote = (pollId: string, name: string): Promise<Poll> =>
  write('POST', `/polls/${pollId}/votes`, { name });
