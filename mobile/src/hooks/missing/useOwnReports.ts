import type { Dog, OwnReport } from '@kapitaso/contract/dogs';
import { useQuery } from '@tanstack/react-query';

import { openReportOf, unsentReportOf, type UnsentReport } from '@/domain/missingReports';
import { pendingProfile, type MaybePending } from '@/domain/outbox/pending';
import type { PrivatePet } from '@/domain/pets';
import { profileQuery } from '@/services/cache/dogs';
import { keys } from '@/services/cache/keys';
import { fetchOwnReports } from '@/services/missingPets';
import { useOutboxStore, useRefusedDog } from '@/stores/outbox';
import { useOwnPet } from '@/stores/private/pets';
import { useIsSignedIn } from '@/stores/session';

// Asked once a launch and when a dog changes, so that adding or editing a pet causes no request.
const SELDOM = { staleTime: Infinity, retryOnMount: false } as const;

/** The account's missing reports, from whichever phone they were made. */
export function useOwnReports(wanted = true): OwnReport[] {
  const { data } = useQuery({
    queryKey: [...keys.dogLists, 'ownReports'],
    queryFn: fetchOwnReports,
    enabled: useIsSignedIn() && wanted,
    ...SELDOM,
  });
  return data?.items ?? [];
}

/** The pet's missing report, while it is open or waiting to be sent. */
export function useOpenReport({ id, publicDogId }: PrivatePet): MaybePending<Dog> | undefined {
  const waiting = useOutboxStore(({ items }) => unsentReportOf(id, items));
  const refused = useRefusedReport(id);
  const listed = useOwnReports(publicDogId !== null);
  const linked = useQuery({
    ...profileQuery(publicDogId ?? ''),
    enabled: publicDogId !== null && !waiting && !refused,
    ...SELDOM,
  });
  return waiting ? pendingProfile(waiting) : openReportOf(id, linked.data, listed);
}

export function useRefusedReport(petId: string): UnsentReport | undefined {
  return useOutboxStore(({ refused }) => unsentReportOf(petId, refused));
}

/** The pet on this phone whose form can mend this report, if the server has refused it. */
export function usePetOfRefusedReport(reportId: string): PrivatePet | undefined {
  const body = useRefusedDog(reportId)?.body;
  return useOwnPet(body && 'ownerPetId' in body ? body.ownerPetId : undefined);
}
