import type { Dog } from '@kapitaso/contract/dogs';
import { useQuery } from '@tanstack/react-query';

import { isRefusal } from '@/domain/failures';
import { feedCardOf, profileQuery } from '@/services/cache/dogs';

/** What the device holds of a dog, with no request: its profile, or else its card in the feed. */
export function useKnownDog(dogId: string): Dog | undefined {
  const { data, error } = useQuery({ ...profileQuery(dogId), enabled: false });
  return isRefusal(error, 'notFound') ? undefined : (data ?? feedCardOf(dogId));
}
