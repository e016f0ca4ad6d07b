import { distanceM, ringHolds } from '@kapitaso/contract/geo';
import type { BarangayOutline } from '@kapitaso/contract/places';
import L from 'leaflet';

import { shortDistance, STREET_ZOOM } from './distanceRings';
import { places } from './geography';

export interface Name {
  kind: 'city' | 'town' | 'village' | 'barangay' | 'signpost';
  text: string;
  at: L.LatLngLiteral;
  /** Where a signpost points, in radians clockwise from east. */
  bearing?: number;
}

const CITY_BY_ZOOM = 7;
const TOWN_BY_ZOOM = 10;
const SIGNPOSTS = 3;
const SAME_WAY = Math.cos(Math.PI / 5);
/** Keeps signposts clear of the edges, and of whatever a screen lays over them. */
const SIGNPOST_REACH = 0.3;
/** A barangay with less than this showing, in pixels each way, gets no caption. */
const LEAST_CAPTIONED = 56;

/** Each barangay's name, in the middle of the part of it that is in view. */
export function barangayCaptions(map: L.Map, outlines: BarangayOutline[]): Name[] {
  const view = L.bounds([0, 0], map.getSize());
  return outlines.flatMap(({ name, rings }): Name[] => {
    for (const ring of rings) {
      const corners = ring.map(([lng, lat]) => map.latLngToContainerPoint([lat, lng]));
      const inView = L.PolyUtil.clipPolygon(corners, view);
      if (inView.length < 3) continue;
      const { x: width, y: height } = L.bounds(inView).getSize();
      if (Math.min(width, height) < LEAST_CAPTIONED) continue;
      const at = L.PolyUtil.polygonCenter(
        inView.map((corner) => map.containerPointToLatLng(corner)),
        L.CRS.EPSG3857,
      );
      // The middle of a crescent, or of a barangay around another, belongs to its neighbour.
      const isInside = rings.filter((each) => ringHolds(each, at)).length % 2 === 1;
      if (isInside) return [{ kind: 'barangay', text: name, at }];
    }
    return [];
  });
}

export function placeNames(map: L.Map): Name[] {
  const zoom = map.getZoom();
  const around = map.getBounds().pad(0.2);
  return places
    .filter((place) => place.fromZoom <= zoom && around.contains(place))
    .map((place) => ({
      kind:
        place.fromZoom <= CITY_BY_ZOOM
          ? 'city'
          : place.fromZoom <= TOWN_BY_ZOOM
            ? 'town'
            : 'village',
      text: place.name,
      at: place,
    }));
}

/** Close up, few places fall in view, so point the way to the nearest that do not. */
export function signposts(map: L.Map): Name[] {
  if (map.getZoom() <= STREET_ZOOM) return [];
  const [centre, view, size] = [map.getCenter(), map.getBounds(), map.getSize()];
  const middle = size.divideBy(2);
  return places
    .filter((place) => Math.abs(place.lat - centre.lat) < 0.3 && !view.contains(place))
    .map((place) => ({ place, metres: distanceM(centre, place) }))
    .sort((a, b) => a.metres - b.metres)
    .slice(0, 4 * SIGNPOSTS)
    .map(({ place, metres }): Required<Name> => {
      const way = map.latLngToContainerPoint(place).subtract(middle);
      const share = SIGNPOST_REACH / Math.max(Math.abs(way.x) / size.x, Math.abs(way.y) / size.y);
      return {
        kind: 'signpost',
        text: `${place.name} ${shortDistance(metres).replace(' ', '\u00a0')}`,
        at: map.containerPointToLatLng(middle.add(way.multiplyBy(share))),
        bearing: Math.atan2(way.y, way.x),
      };
    })
    .filter((post, index, all) =>
      all.slice(0, index).every((nearer) => Math.cos(nearer.bearing - post.bearing) < SAME_WAY),
    )
    .slice(0, SIGNPOSTS);
}
