import { mayHaveArrived, type OutboxItem, type Write } from '@/domain/outbox/items';
import { newId } from '@/platform/ids';
import { discardFromOutbox, useOutboxStore } from '@/stores/outbox';

import { post } from './sender';

type About = Pick<Write, 'dogId' | 'dogName'>;

/** Drops a record from the outbox, and has the server drop it too unless it cannot be there. */
function takeBack(recordId: string, removal: Write): void {
  const { items, refused } = useOutboxStore.getState();
  const isUnsent = [...items, ...refused].some(({ id }) => id === recordId);
  discardFromOutbox(recordId);
  if (!isUnsent || mayHaveArrived(recordId, items)) post(removal);
}

export function retractEntry(activityId: string, { dogId, dogName }: About): void {
  const body = { clientId: newId(), activityId };
  takeBack(activityId, { kind: 'retraction', dogId, dogName, body });
}

export function withdrawUnsentReport({ dogId, dogName }: About): void {
  takeBack(dogId, { kind: 'withdrawal', dogId, dogName, body: { clientId: newId() } });
}

export function discardItem(item: OutboxItem): void {
  if (item.kind === 'activity') retractEntry(item.id, item);
  else if (item.kind === 'dog' && item.body.kind === 'missingPet') withdrawUnsentReport(item);
  else discardFromOutbox(item.id);
}
