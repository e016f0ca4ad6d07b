import type { Activity } from '@kapitaso/contract/activity';
import type { Dog, NearbyDog } from '@kapitaso/contract/dogs';
import type { Page } from '@kapitaso/contract/fields';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { MaybePending } from '@/domain/outbox/pending';
import { confirmByTouch } from '@/platform/haptics';
import { showToast } from '@/platform/toast';
import { amendProfile, forgetDog, refreshDog } from '@/services/cache/dogs';
import { keys } from '@/services/cache/keys';
import {
  dismissSighting,
  fetchFinderReports,
  fetchLookAlikes,
  markFound,
  withdrawReport,
} from '@/services/missingPets';
import { withdrawUnsentReport } from '@/services/outbox/takeBack';
import { petOfReport, updatePet } from '@/stores/private/pets';

type Action = UseMutationResult<unknown, Error, void>;

export function useLookAlikes(dogId: string): UseQueryResult<Page<NearbyDog>> {
  return useQuery({
    queryKey: [...keys.dogLists, 'lookAlikes', dogId],
    queryFn: () => fetchLookAlikes(dogId),
    enabled: useIsFocused(),
  });
}

/** The "Safe with me" entries, newest first, asked for again whenever the profile is in view. */
export function useFinderReports(dogId: string): Activity[] {
  const { data } = useQuery({
    queryKey: [...keys.dog(dogId), 'finderReports'],
    queryFn: () => fetchFinderReports(dogId),
    enabled: useIsFocused(),
    staleTime: 0,
  });
  return data?.items ?? [];
}

export function useMarkFound(dogId: string, onDone: () => void): Action {
  return useMutation({
    mutationFn: () => markFound(dogId),
    onSuccess: (profile) => {
      amendProfile(dogId, profile);
      confirmByTouch();
      onDone();
    },
  });
}

export function useWithdrawal(report: MaybePending<Dog>, onDone: () => void): Action {
  const { t } = useTranslation();
  const { id: dogId, name: dogName } = report;

  return useMutation({
    mutationFn: async () =>
      report.pending ? withdrawUnsentReport({ dogId, dogName }) : withdrawReport(dogId),
    onSuccess: () => {
      const pet = petOfReport(dogId);
      if (pet) updatePet(pet.id, { publicDogId: null });
      onDone();
      forgetDog(dogId);
      showToast({ message: t('missing.withdraw.done') });
    },
  });
}

export function useDismissal(dogId: string, activityId: string, onDone: () => void): Action {
  return useMutation({
    mutationFn: () => dismissSighting(activityId),
    onSuccess: () => refreshDog(dogId).then(onDone),
  });
}
