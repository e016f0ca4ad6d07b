import type { OutboxItem } from '@/domain/outbox/items';
import { pendingEntry } from '@/domain/outbox/pending';
import { createActivity, deleteActivity } from '@/services/activity';
import { write } from '@/services/api';
import { refreshDog, rememberNewDog } from '@/services/cache/dogs';
import { rememberDeletion, rememberNewEntry } from '@/services/cache/entries';
import { keepRemembrance } from '@/services/cache/memorials';
import { createDog, dogPath } from '@/services/dogs';
import { createRemembrance } from '@/services/memorials';
import { withdrawReport } from '@/services/missingPets';

/** Sends one item whose photos are uploaded, and brings the cache up to date with it. */
export async function deliver(item: OutboxItem): Promise<void> {
  const { dogId } = item;
  switch (item.kind) {
    case 'dog': {
      rememberNewDog(await createDog(item.body));
      const firstEntry = pendingEntry(item);
      if (firstEntry) rememberNewEntry(Object.assign(firstEntry, { pending: false }));
      return void refreshDog(dogId);
    }
    case 'activity':
      rememberNewEntry(await createActivity(dogId, item.body));
      return void refreshDog(dogId);
    case 'retraction':
      await deleteActivity(item.body.activityId);
      rememberDeletion(dogId, item.body.activityId);
      return refreshDog(dogId);
    case 'withdrawal':
      await withdrawReport(dogId);
      return refreshDog(dogId);
    case 'remembrance':
      keepRemembrance(dogId, await createRemembrance(dogId, item.body));
      return void refreshDog(dogId);
    case 'report':
      await write('POST', `${dogPath(dogId)}/reports`, item.body);
      return void refreshDog(dogId);
  }
}
