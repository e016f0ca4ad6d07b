import type { DogRuling, PostRuling, QueueItem, RulingRecord } from '@kapitaso/contract/moderation';
import {
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { paging, type Pages } from '@/domain/pages';
import { errorText } from '@/i18n/errorText';
import { showToast } from '@/platform/toast';
import { refreshDog } from '@/services/cache/dogs';
import { keys } from '@/services/cache/keys';
import { fetchQueue, fetchRulings, ruleOnDog, ruleOnPost } from '@/services/moderation';

// Reports and hidden dogs are never written to the device.
const confidential = { ...paging, staleTime: 0, gcTime: 0, meta: { unsaved: true } };

export function useReportQueue(hidden: boolean): UseInfiniteQueryResult<Pages<QueueItem>> {
  return useInfiniteQuery({
    queryKey: [...keys.dogLists, 'queue', hidden],
    queryFn: ({ pageParam }) => fetchQueue(hidden, pageParam),
    ...confidential,
  });
}

export function useRulingLog(): UseInfiniteQueryResult<Pages<RulingRecord>> {
  return useInfiniteQuery({
    queryKey: [...keys.dogLists, 'rulings'],
    queryFn: ({ pageParam }) => fetchRulings(pageParam),
    ...confidential,
  });
}

export type Ruling = { dogId: string } & (DogRuling | (PostRuling & { reportId: string }));

export function useRuling(): UseMutationResult<void, Error, Ruling> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (ruling) =>
      'reportId' in ruling
        ? ruleOnPost(ruling.reportId, { action: ruling.action })
        : ruleOnDog(ruling.dogId, { action: ruling.action }),
    onSuccess: (_, { dogId, action }) => {
      showToast({ message: t(`moderation.done.${action}`) });
      return refreshDog(dogId);
    },
    onError: (error) => showToast({ message: errorText(error), tone: 'missing' }),
  });
}
