import type { Point } from '@kapitaso/contract/geo';
import type { BarangayOutline } from '@kapitaso/contract/places';
import L from 'leaflet';

import type { MapColours } from '@/design/tokens';
import type { MapCanvasProps, MapMarker } from '@/platform/map/types';

import { attachCamera, type Camera } from './camera';
import { attachDistanceRings } from './distanceRings';
import { LandLayer } from './LandLayer';
import { attachMarkers } from './markers';
import { attachNames } from './names';
import { PANES, textElement } from './panes';

const OUR_CREDIT =
  '© <a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer">OpenStreetMap</a>, GeoNames';

/** Roomy enough for any part of the country to be centred at the widest zoom. */
const ROAMING_LIMIT = L.latLngBounds([-25, 95], [48, 150]);
const ZOOMS = { minZoom: 5, maxZoom: 19 };

export interface Scene extends Camera {
  setColours: (colours: MapColours) => void;
  setStreets: (tileUrl: string | null, credit: string | null) => void;
  setOutlines: (outlines: BarangayOutline[]) => void;
  setTrail: (trail: Point[]) => void;
  setMarkers: (markers: MapMarker[]) => void;
  nameZoomButtons: (zoomIn: string, zoomOut: string) => void;
}

/** The Leaflet map and all that is drawn on it. `props` gives the component's latest. */
export function createScene(
  element: HTMLElement,
  still: boolean,
  props: () => MapCanvasProps,
): Scene {
  const map = L.map(element, {
    ...ZOOMS,
    maxBounds: ROAMING_LIMIT,
    renderer: L.canvas({ padding: 0.3 }),
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    boxZoom: false,
    fadeAnimation: false,
    keyboard: !still,
  });
  for (const { name, zIndex } of Object.values(PANES)) {
    const pane = map.createPane(name);
    pane.style.zIndex = String(zIndex);
    pane.ariaHidden = 'true';
  }
  const camera = attachCamera(map, props);
  map.on('click', ({ latlng: { lat, lng } }) => props().onPress?.({ lat, lng }));

  L.control
    .attribution({ position: 'bottomleft', prefix: false })
    .addAttribution(OUR_CREDIT)
    .addTo(map);
  L.control.scale({ imperial: false, maxWidth: 80 }).addTo(map);

  const boundaries = L.polygon([], { fill: false, weight: 1.25, interactive: false }).addTo(map);
  const trailEdge = L.polyline([], { weight: 7, interactive: false }).addTo(map);
  const trailLine = L.polyline([], { weight: 3.5, interactive: false }).addTo(map);
  const showMarkers = attachMarkers(map, () => (still ? undefined : props().onMarkerPress));
  const ringMarkers = attachDistanceRings(map);
  const names = attachNames(map);
  let land: L.Layer | undefined;
  let streets: L.Layer | undefined;
  let zoomButtons: L.Control | undefined;

  return {
    ...camera,
    setColours(colours) {
      land?.remove();
      land = new LandLayer(colours, { pane: PANES.land.name, updateWhenIdle: false }).addTo(map);
      boundaries.setStyle({ color: colours.boundary });
      trailEdge.setStyle({ color: colours.trailEdge });
      trailLine.setStyle({ color: colours.trail });
    },
    setStreets(tileUrl, credit) {
      streets?.remove();
      const attribution = textElement(credit ?? '').innerHTML;
      streets = tileUrl ? L.tileLayer(tileUrl, { ...ZOOMS, attribution }).addTo(map) : undefined;
    },
    setOutlines(outlines) {
      boundaries.setLatLngs(outlines.map(({ rings }) => L.GeoJSON.coordsToLatLngs(rings, 1)));
      names.update({ outlines });
    },
    setTrail(trail) {
      trailEdge.setLatLngs(trail);
      trailLine.setLatLngs(trail);
    },
    setMarkers(markers) {
      showMarkers(markers);
      ringMarkers(markers);
      names.update({ markers });
    },
    nameZoomButtons(zoomInTitle, zoomOutTitle) {
      if (still) return;
      zoomButtons?.remove();
      zoomButtons = L.control.zoom({ position: 'topright', zoomInTitle, zoomOutTitle }).addTo(map);
    },
  };
}
