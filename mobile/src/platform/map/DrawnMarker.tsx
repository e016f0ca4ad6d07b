import type { ReactElement } from 'react';
import { Marker, type MapMarkerProps } from 'react-native-maps';
import { SvgXml } from 'react-native-svg';

import { brand, fonts } from '@/design/tokens';

import { drawMarker, markerSvg } from './markerArt';
import type { MapMarker } from './types';

export interface DrawnMarkerProps extends MapMarkerProps {
  marker: MapMarker;
}

export function DrawnMarker({ marker, ...placement }: DrawnMarkerProps): ReactElement {
  const art = drawMarker(marker, brand);
  return (
    <Marker {...placement} centerOffset={{ x: 0, y: art.height / 2 - art.anchorY }}>
      <SvgXml xml={markerSvg(art, fonts.bold)} />
    </Marker>
  );
}
