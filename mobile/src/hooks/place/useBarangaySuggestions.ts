import type { Point } from '@kapitaso/contract/geo';
import type { BarangaySuggestions } from '@kapitaso/contract/places';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { suggestBarangays } from '@/services/places';

/** A mutation, so that the pin leaves the device only when the user confirms it. */
export function useBarangaySuggestions(): UseMutationResult<BarangaySuggestions, Error, Point> {
  return useMutation({ mutationFn: suggestBarangays });
}
