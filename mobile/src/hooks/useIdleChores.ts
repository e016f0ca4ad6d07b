import { useEffect } from 'react';

import { preloadMap } from '@/platform/map/MapCanvas';
import { keepAppForOffline } from '@/platform/offlineCopy';
import { replies } from '@/services/cache/client';
import { sweepAbandonedPhotos } from '@/services/devicePhotos';

import { barangayDirectoryQuery } from './useBarangaySearch';

/** Long enough for the first cards and their photos to have had the connection to themselves. */
const SETTLING_MS = 2500;

/** Fetches the parts of the app that load lazily, so that they are there when the signal is not. */
export function useIdleChores(): void {
  useEffect(() => {
    const timer = setTimeout(() => {
      Promise.all([preloadMap(), replies.prefetchQuery(barangayDirectoryQuery)])
        .then(keepAppForOffline)
        .catch(console.warn);
      sweepAbandonedPhotos().catch(console.warn);
    }, SETTLING_MS);
    return () => clearTimeout(timer);
  }, []);
}
