import type { GalleryPhoto } from '@kapitaso/contract/dogs';
import type { CandleCount, FullMemorial } from '@kapitaso/contract/memorials';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { Story } from '@/domain/forms/storyForms';
import { itemsOf, paging } from '@/domain/pages';
import { useIsManilaToday } from '@/hooks/useTimeWords';
import { confirmByTouch } from '@/platform/haptics';
import { refreshDog } from '@/services/cache/dogs';
import { keys } from '@/services/cache/keys';
import { amendMemorial, memorialQuery } from '@/services/cache/memorials';
import { editMemorial, fetchGallery, lightCandle } from '@/services/memorials';

import { mournOwnPet } from './useDeath';

interface MemorialState {
  memorial: FullMemorial | undefined;
  query: UseQueryResult;
}

export function useMemorial(dogId: string): MemorialState {
  const query = useQuery(memorialQuery(dogId));
  const { data, dataUpdatedAt } = query;
  const isCurrent = useIsManilaToday(dataUpdatedAt);
  // The death may have been told on another phone, or its reply lost.
  const fetched = query.isSuccess && query.isFetchedAfterMount ? data : undefined;
  useEffect(() => {
    if (fetched) mournOwnPet(dogId, { story: fetched.story ?? '', passedOn: fetched.passedOn });
  }, [dogId, fetched]);

  if (!data || isCurrent) return { query, memorial: data };
  // A reply kept from yesterday says nothing about today.
  return { query, memorial: { ...data, litToday: false, occasion: null } };
}

export function useGallery(dogId: string): {
  photos: GalleryPhoto[];
  query: UseInfiniteQueryResult;
} {
  const query = useInfiniteQuery({
    queryKey: [...keys.dog(dogId), 'gallery'],
    queryFn: ({ pageParam }) => fetchGallery(dogId, pageParam),
    ...paging,
  });
  return { query, photos: useMemo(() => itemsOf(query.data, ({ key }) => key), [query.data]) };
}

export async function retellStory(dogId: string, story: Story): Promise<void> {
  amendMemorial(dogId, await editMemorial(dogId, story));
  void refreshDog(dogId);
}

export function useCandle(dogId: string): UseMutationResult<CandleCount, Error, void> {
  return useMutation({
    mutationFn: () => lightCandle(dogId),
    onSuccess: ({ candles }) => {
      amendMemorial(dogId, { candles, litToday: true });
      confirmByTouch();
    },
  });
}
