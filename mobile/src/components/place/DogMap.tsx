import { useState, type ReactElement } from 'react';

import { useMapBackdrop } from '@/hooks/place/useMapBackdrop';
import { MapCanvas } from '@/platform/map/MapCanvas';
import type { MapCanvasProps } from '@/platform/map/types';

/** The map that every screen uses, with the server's tiles and barangay outlines behind it. */
export function DogMap({ onSettle, ...props }: Omit<MapCanvasProps, 'backdrop'>): ReactElement {
  const [area, setArea] = useState(props.initialArea);
  const backdrop = useMapBackdrop(area);
  return (
    <MapCanvas
      {...props}
      backdrop={backdrop}
      onSettle={(viewport) => {
        setArea(viewport.bbox);
        onSettle?.(viewport);
      }}
    />
  );
}
