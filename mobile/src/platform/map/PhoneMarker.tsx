import { markerPictures } from '@assets/markers';
import { memo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { SvgXml } from 'react-native-svg';

import { brand, fonts } from '@/design/tokens';

import { drawMarker, markerLayer, markerSvg } from './markerArt';
import { markerPicture } from './markerPicture';
import type { MapMarker } from './types';

export const PhoneMarker = memo(
  function PhoneMarker({ marker }: { marker: MapMarker }): ReactElement {
    const art = drawMarker(marker, brand);
    const common = {
      identifier: marker.id,
      coordinate: { latitude: marker.lat, longitude: marker.lng },
      zIndex: markerLayer(marker),
      accessible: true,
      accessibilityRole: 'button',
      accessibilityLabel: marker.label,
      accessibilityState: { selected: marker.selected },
    } as const;

    // On Android a marker that is a view gets clipped or vanishes.
    return Platform.OS === 'android' ? (
      <Marker
        {...common}
        image={markerPictures[markerPicture(marker).name]}
        anchor={{ x: 0.5, y: art.anchorY / art.height }}
        tracksViewChanges={false}
      />
    ) : (
      <Marker {...common} centerOffset={{ x: 0, y: art.height / 2 - art.anchorY }}>
        <SvgXml xml={markerSvg(art, fonts.bold)} />
      </Marker>
    );
  },
  // Each refresh brings up to 300 new objects, few of which differ.
  (before, after) => JSON.stringify(before.marker) === JSON.stringify(after.marker),
);
