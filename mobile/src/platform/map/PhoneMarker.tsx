import { memo, type ReactElement } from 'react';

import { DrawnMarker } from './DrawnMarker';
import { markerLayer } from './markerArt';
import type { MapMarker } from './types';

export const PhoneMarker = memo(
  function PhoneMarker({ marker }: { marker: MapMarker }): ReactElement {
    return (
      <DrawnMarker
        marker={marker}
        identifier={marker.id}
        coordinate={{ latitude: marker.lat, longitude: marker.lng }}
        zIndex={markerLayer(marker)}
        accessible
        accessibilityRole="button"
        accessibilityLabel={marker.label}
        accessibilityState={{ selected: marker.selected }}
      />
    );
  },
  // Each refresh brings up to 300 new objects, few of which differ.
  (before, after) => JSON.stringify(before.marker) === JSON.stringify(after.marker),
);
