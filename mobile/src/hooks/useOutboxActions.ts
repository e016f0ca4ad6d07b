import { useMutation } from '@tanstack/react-query';

import type { OutboxItemOf } from '@/domain/outbox/items';
import { TAG_DRAFT } from '@/domain/tagForm';
import { sendOutboxNow } from '@/services/outbox/sender';
import { saveDraft } from '@/stores/drafts';
import { discardFromOutbox, replaceOutboxPhoto } from '@/stores/outbox';

interface OutboxActions {
  sending: boolean;
  sendNow: () => void;
  discard: (itemId: string) => void;
  replacePhoto: (itemId: string, refusedPhoto: string, photo: string) => void;
  /** Turns a refused tag back into the draft of the tag form. */
  reopenTag: (item: OutboxItemOf<'dog'>) => void;
}

export function useOutboxActions(): OutboxActions {
  const { mutate, isPending } = useMutation({ mutationFn: sendOutboxNow });
  return {
    sending: isPending,
    sendNow: () => mutate(),
    discard: (itemId) => {
      discardFromOutbox(itemId);
      mutate();
    },
    replacePhoto: (itemId, refusedPhoto, photo) => {
      replaceOutboxPhoto(itemId, refusedPhoto, photo);
      mutate();
    },
    reopenTag: ({ id, body, barangay }) => {
      saveDraft(TAG_DRAFT, { ...body, place: { lat: body.lat, lng: body.lng, barangay } });
      discardFromOutbox(id);
    },
  };
}
