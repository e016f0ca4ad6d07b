import type { Point } from '@kapitaso/contract/geo';
import L from 'leaflet';

import type { MapMarker } from '@/platform/map/types';

import { PANES } from './panes';

/** Farther out, coasts and towns give the scale. */
export const STREET_ZOOM = 14;

const RING_STEPS_M = [10, 25, 50, 100, 250, 500, 1000];
const LEAST_RING_GAP = 48;
const CAPTION_HEIGHT = 14;

export function shortDistance(metres: number): string {
  return metres < 995
    ? `${Number(metres.toPrecision(2))} m`
    : `${Number((metres / 1000).toPrecision(2))} km`;
}

function subjectOf(markers: MapMarker[]): Point | undefined {
  return (
    markers.find(({ selected }) => selected) ??
    markers.find(({ look }) => markers.length === 1 || (look.kind === 'trailStop' && look.latest))
  );
}

/** The strip of the view along which the rings' distances are written. */
export function ringCaptionsBox(map: L.Map, markers: MapMarker[]): L.Bounds {
  const { x, y } = map.latLngToContainerPoint(subjectOf(markers) ?? map.getCenter());
  return L.bounds([0, y - CAPTION_HEIGHT / 2], [x - LEAST_RING_GAP, y + CAPTION_HEIGHT / 2]);
}

function ringsIcon(metresPerPixel: number): L.DivIcon {
  const step = RING_STEPS_M.find((metres) => metres / metresPerPixel >= LEAST_RING_GAP) ?? 0;
  const rings = [step, 2 * step, 3 * step].map((metres) => {
    const radius = metres / metresPerPixel;
    return `<circle r="${radius}"/><text x="${-radius}" y="3">${shortDistance(metres)}</text>`;
  });
  return L.divIcon({
    className: 'map-rings',
    html: `<svg width="1" height="1">${rings.join('')}</svg>`,
    iconSize: [0, 0],
  });
}

/**
 * Rings that give a sense of distance where there are no streets. They circle the marker that
 * the map is about, or else the middle of the view. Gives a function to tell them the markers.
 */
export function attachDistanceRings(map: L.Map): (markers: MapMarker[]) => void {
  const rings = L.marker(map.getCenter(), {
    pane: PANES.rings.name,
    interactive: false,
    keyboard: false,
  });
  let subject: Point | undefined;
  const follow = (): void => void rings.setLatLng(subject ?? map.getCenter());

  map.on('move', follow);
  map.on('zoomstart', () => rings.remove());
  map.on('moveend', () => {
    if (map.getZoom() < STREET_ZOOM) return;
    const metresPerPixel = map.distance(
      map.containerPointToLatLng([0, 0]),
      map.containerPointToLatLng([1, 0]),
    );
    rings.setIcon(ringsIcon(metresPerPixel)).addTo(map);
  });

  return (markers) => {
    subject = subjectOf(markers);
    follow();
  };
}
