import type { Point } from '@kapitaso/contract/geo';
import type { Barangay } from '@kapitaso/contract/places';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';

import { codeQuery } from '@/hooks/launch/codeQuery';

const MOST_RESULTS = 25;

// The list of 42,011 is code that loads on demand, so the first screen does not wait for it.
export const barangayDirectoryQuery = codeQuery(
  'barangays',
  () => import('@kapitaso/contract/barangaySearch'),
);

interface BarangaySearch {
  results: (Barangay & { province?: string })[];
  query: UseQueryResult;
}

export function useBarangaySearch(typed: string, near: Point | null): BarangaySearch {
  const query = useQuery(barangayDirectoryQuery);
  const search = query.data?.searchBarangays;
  const text = useDeferredValue(typed);
  const results = useMemo(() => search?.(text, near, MOST_RESULTS) ?? [], [search, text, near]);
  return { results, query };
}
