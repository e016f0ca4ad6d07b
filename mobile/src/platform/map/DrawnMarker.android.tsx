import { markerPictures } from '@assets/markers';
import type { ReactElement } from 'react';
import { Marker } from 'react-native-maps';

import { brand } from '@/design/tokens';

import type { DrawnMarkerProps } from './DrawnMarker';
import { drawMarker } from './markerArt';
import { markerPicture } from './markerPicture';

/** A ready-made picture, since on Android a marker that is a view gets clipped or vanishes. */
export function DrawnMarker({ marker, ...placement }: DrawnMarkerProps): ReactElement {
  const { anchorY, height } = drawMarker(marker, brand);
  return (
    <Marker
      {...placement}
      image={markerPictures[markerPicture(marker).name]}
      anchor={{ x: 0.5, y: anchorY / height }}
      tracksViewChanges={false}
    />
  );
}
