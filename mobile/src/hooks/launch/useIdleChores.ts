import { useEffect } from 'react';

import { barangayDirectoryQuery } from '@/hooks/place/useBarangaySearch';
import { preloadMap } from '@/platform/map/MapCanvas';
import { keepAppForOffline } from '@/platform/offlineCopy';
import { replies } from '@/services/cache/client';
import { sweepAbandonedPhotos } from '@/services/devicePhotos';
import { onBackOnline } from '@/stores/connection';

import type { CodeQuery } from './codeQuery';

/** Long enough for the first cards and their photos to have had the connection to themselves. */
const SETTLING_MS = 2000;

/** Fetches the parts of the app that load lazily, so that they are there when the signal is not. */
export function useIdleChores(screens: CodeQuery<unknown>): void {
  useEffect(() => {
    async function preload(): Promise<void> {
      await replies.prefetchQuery(screens);
      await Promise.all([preloadMap(), replies.prefetchQuery(barangayDirectoryQuery)]);
      await keepAppForOffline();
    }
    const timer = setTimeout(() => {
      preload().catch(console.warn);
      sweepAbandonedPhotos().catch(console.warn);
    }, SETTLING_MS);
    // The signal may have been gone at launch. Parts that are here already are not fetched again.
    const stop = onBackOnline(() => preload().catch(console.warn));
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [screens]);
}
