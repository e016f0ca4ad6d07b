import { widenBbox, type Bbox } from '@kapitaso/contract/geo';
import { MINUTE_MS } from '@kapitaso/contract/limits';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { Platform } from 'react-native';

import { useServerInfo } from '@/hooks/useServerInfo';
import type { MapCanvasProps } from '@/platform/map/types';
import { fetchOutlines } from '@/services/places';

export function useMapBackdrop(area: Bbox): MapCanvasProps['backdrop'] {
  const info = useServerInfo();
  const widened = widenBbox(area);
  const { data } = useQuery({
    queryKey: ['outlines', widened],
    queryFn: () => fetchOutlines(widened),
    enabled: Platform.OS === 'web',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 5 * MINUTE_MS,
    meta: { unsaved: true },
  });
  return useMemo(
    () => ({
      tileUrl: info?.mapTileUrl ?? null,
      tileCredit: info?.mapTileCredit ?? null,
      outlines: data?.items ?? [],
    }),
    [info, data],
  );
}
