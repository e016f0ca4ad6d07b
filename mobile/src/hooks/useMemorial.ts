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
import { useEffect, useMemo, useState } from 'react';

import { farewellDraftKey } from '@/domain/memorials';
import { itemsOf, paging } from '@/domain/pages';
import type { Story } from '@/domain/storyForms';
import { i18n } from '@/i18n/setup';
import { confirmByTouch } from '@/platform/haptics';
import { newId } from '@/platform/ids';
import { showToast } from '@/platform/toast';
import { profileQuery, refreshDog } from '@/services/cache/dogs';
import { keys } from '@/services/cache/keys';
import { amendMemorial, keepStanding, memorialQuery } from '@/services/cache/memorials';
import {
  editMemorial,
  fetchGallery,
  lightCandle,
  reportDeath,
  undoDeath,
} from '@/services/memorials';
import { saveDraft } from '@/stores/drafts';
import {
  markPassedAway,
  petOfReport,
  undoPassing,
  updatePet,
  useOwnPet,
} from '@/stores/private/pets';

import { useIsManilaToday } from './useTimeWords';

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

/** An owner who has said goodbye in public must not be reminded of the evening walk. */
function mournOwnPet(reportId: string, story: Story): void {
  const pet = petOfReport(reportId);
  if (!pet || pet.farewell) return;
  markPassedAway(pet.id, story);
  // Unlinked, so that the owner can undo it on the pet's own screen.
  updatePet(pet.id, { publicDogId: null });
  showToast({ tone: 'primary', message: i18n.t('farewell.petFollows', { name: pet.name }) });
}

/** Every try carries the same id, so one whose reply was lost is not counted again. */
export function useDeathReport(dogId: string): (story: Story) => Promise<void> {
  const [clientId] = useState(newId);
  return async (story) => {
    keepStanding(dogId, await reportDeath(dogId, { ...story, clientId }));
    mournOwnPet(dogId, story);
    void refreshDog(dogId);
  };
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

export function useDeathUndo({
  dog,
  story,
  passedOn,
  canEdit,
}: FullMemorial): UseMutationResult<void, Error, void> {
  const { data: profile } = useQuery({ ...profileQuery(dog.id), enabled: false });
  const pet = useOwnPet(profile?.ownerPetId);
  return useMutation({
    // The server keeps candles and remembrances, but the next memorial starts with a new story.
    onMutate: () => void (canEdit && saveDraft(farewellDraftKey(dog.id), { story, passedOn })),
    mutationFn: () => undoDeath(dog.id),
    onSuccess: () => {
      if (pet?.farewell) {
        undoPassing(pet);
        updatePet(pet.id, { publicDogId: dog.id });
      }
      return refreshDog(dog.id);
    },
  });
}
