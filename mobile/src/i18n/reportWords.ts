import type { Dog } from '@kapitaso/contract/dogs';
import type { TFunction } from 'i18next';

import type { MaybePending } from '@/domain/outbox/pending';

import type { TimeWords } from './timeWords';

/** Where a missing report stands, in one line for its owner. */
export function reportNews(t: TFunction, { ago }: TimeWords, report: MaybePending<Dog>): string {
  const { pending, foundAt, lastSeenAt, createdAt, barangay } = report;
  if (pending) return t('missing.own.waiting');
  if (foundAt) return t('missing.found.since', { when: ago(foundAt) });
  return `${t('dog.lastSeen', { ago: ago(lastSeenAt ?? createdAt) })} · ${barangay}`;
}
