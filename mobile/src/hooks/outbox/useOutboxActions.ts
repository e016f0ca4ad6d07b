import { useMutation } from '@tanstack/react-query';

import type { OutboxItem } from '@/domain/outbox/items';
import { sendOutboxNow } from '@/services/outbox/sender';
import { discardItem } from '@/services/outbox/takeBack';
import { replaceOutboxPhoto } from '@/stores/outbox';

interface OutboxActions {
  sending: boolean;
  sendNow: () => void;
  discard: (item: OutboxItem) => void;
  replacePhoto: (itemId: string, refusedPhoto: string, photo: string) => void;
}

export function useOutboxActions(): OutboxActions {
  const { mutate, isPending } = useMutation({ mutationFn: sendOutboxNow });
  return {
    sending: isPending,
    sendNow: () => mutate(),
    discard: (item) => {
      discardItem(item);
      mutate();
    },
    replacePhoto: (itemId, refusedPhoto, photo) => {
      replaceOutboxPhoto(itemId, refusedPhoto, photo);
      mutate();
    },
  };
}
