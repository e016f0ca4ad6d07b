import { usePetOfRefusedReport } from '@/hooks/missing/useOwnReports';
import { useRefusedDog } from '@/stores/outbox';

/** The form that can mend a dog's tag or missing report, if the server has refused it. */
export function useMendingRoute(dogId: string): string | null {
  const body = useRefusedDog(dogId)?.body;
  const pet = usePetOfRefusedReport(dogId);
  if (pet) return `/pets/${pet.id}/missing`;
  return body && body.kind !== 'missingPet' ? `/tag?mend=${dogId}` : null;
}
