import type { Dog } from '@kapitaso/contract/dogs';
import type { Remembrance } from '@kapitaso/contract/memorials';
import {
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { remembrancesWithPending } from '@/domain/memorials';
import type { MaybePending } from '@/domain/outbox/pending';
import { itemsOf, paging } from '@/domain/pages';
import { postWithThanks } from '@/hooks/outbox/posting';
import { i18n } from '@/i18n/setup';
import { newId } from '@/platform/ids';
import { refreshDog } from '@/services/cache/dogs';
import { dropRemembrance, remembrancesKey } from '@/services/cache/memorials';
import { deleteRemembrance, fetchRemembrances } from '@/services/memorials';
import { useOutboxItems } from '@/stores/outbox';

interface Remembrances {
  remembrances: MaybePending<Remembrance>[];
  query: UseInfiniteQueryResult;
  refresh: () => Promise<void>;
}

export function useRemembrances(dogId: string): Remembrances {
  const query = useInfiniteQuery({
    queryKey: remembrancesKey(dogId),
    queryFn: ({ pageParam }) => fetchRemembrances(dogId, pageParam),
    ...paging,
  });
  const outbox = useOutboxItems();
  const remembrances = useMemo(() => {
    const sent = itemsOf(query.data, ({ id }) => id);
    return remembrancesWithPending(dogId, sent, outbox);
  }, [dogId, query.data, outbox]);
  return { remembrances, query, refresh: () => refreshDog(dogId) };
}

export function leaveRemembrance({ id, name }: Dog, text: string): void {
  postWithThanks(
    { dogId: id, dogName: name, kind: 'remembrance', body: { clientId: newId(), text } },
    { message: i18n.t('alaala.remembrances.thanks') },
  );
}

export function useRemembranceDeletion(
  dogId: string,
  messageId: string,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => deleteRemembrance(messageId),
    onSuccess: () => dropRemembrance(dogId, messageId),
  });
}
