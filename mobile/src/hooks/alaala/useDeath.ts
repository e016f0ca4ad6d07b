import type { FullMemorial } from '@kapitaso/contract/memorials';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Story } from '@/domain/forms/storyForms';
import { farewellDraftKey } from '@/domain/memorials';
import { i18n } from '@/i18n/setup';
import { newId } from '@/platform/ids';
import { showToast } from '@/platform/toast';
import { profileQuery, refreshDog } from '@/services/cache/dogs';
import { keepStanding } from '@/services/cache/memorials';
import { reportDeath, undoDeath } from '@/services/memorials';
import { saveDraft } from '@/stores/drafts';
import {
  markPassedAway,
  petOfReport,
  undoPassing,
  updatePet,
  useOwnPet,
} from '@/stores/private/pets';

/** An owner who has said goodbye in public must not be reminded of the evening walk. */
export function mournOwnPet(reportId: string, story: Story): void {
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
