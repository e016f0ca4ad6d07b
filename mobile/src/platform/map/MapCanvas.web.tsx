import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';

import { MapNotice } from './MapNotice';
import type { MapCanvasProps, MapHandle } from './types';

let loaded: { BrowserMap: ComponentType<MapCanvasProps> } | undefined;

/** Fetches Leaflet and the land, so that the map opens offline later. Rejects if it cannot. */
export async function preloadMap(): Promise<void> {
  loaded ??= await import('./web/BrowserMap');
}

export function MapCanvas({ ref, ...props }: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const [chunk, setChunk] = useState(loaded);
  const [failed, setFailed] = useState(false);
  const map = useRef<MapHandle>(null);
  // An area asked for while the map is on its way becomes the one that it opens on.
  const [firstArea, setFirstArea] = useState(props.initialArea);

  useImperativeHandle(
    ref,
    () => ({
      show(area) {
        setFirstArea(area);
        map.current?.show(area);
      },
    }),
    [],
  );

  useEffect(() => {
    if (chunk) return;
    if (!failed) {
      preloadMap().then(
        () => setChunk(loaded),
        () => setFailed(true),
      );
      return;
    }
    const retry = (): void => setFailed(false);
    window.addEventListener('online', retry);
    return () => window.removeEventListener('online', retry);
  }, [chunk, failed]);

  if (chunk) return <chunk.BrowserMap {...props} ref={map} initialArea={firstArea} />;
  return failed ? (
    <MapNotice
      message={t('mapCanvas.failed')}
      onRetry={props.still ? undefined : () => setFailed(false)}
    />
  ) : (
    <MapNotice message={t('mapCanvas.loading')} />
  );
}
