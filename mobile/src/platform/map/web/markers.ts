import L from 'leaflet';

import { brand, fonts } from '@/design/tokens';
import { drawMarker, markerLayer, markerSvg } from '@/platform/map/markerArt';
import type { MapCanvasProps, MapMarker } from '@/platform/map/types';

/** Leaflet stacks markers by their height on screen; a layer must outweigh that. */
const LAYER_STEP = 10_000;

/** Gives a function that brings the markers up to date, touching only those that changed. */
export function attachMarkers(
  map: L.Map,
  pressHandler: () => MapCanvasProps['onMarkerPress'],
): (markers: MapMarker[]) => void {
  const shown = new Map<string, { pin: L.Marker; drawnFrom: string }>();

  function create(marker: MapMarker, icon: L.DivIcon): L.Marker {
    const pressable = pressHandler() !== undefined;
    const press = (): void => pressHandler()?.(marker.id);
    return L.marker(marker, { icon, interactive: pressable, keyboard: pressable })
      .on('click', press)
      .on('keydown', ({ originalEvent: event }) => {
        if (event.key !== 'Enter' && event.key !== ' ') return;
        event.preventDefault();
        press();
      })
      .addTo(map);
  }

  function draw(marker: MapMarker, existing?: L.Marker): L.Marker {
    const art = drawMarker(marker, brand);
    const icon = L.divIcon({
      className: 'map-marker',
      html: markerSvg(art, fonts.bold),
      iconSize: [art.width, art.height],
      iconAnchor: [art.width / 2, art.anchorY],
    });
    // Leaflet keeps the element when the icon changes, so the keyboard's focus stays on it.
    const pin = existing?.setIcon(icon).setLatLng(marker) ?? create(marker, icon);
    const element = pin.setZIndexOffset(markerLayer(marker) * LAYER_STEP).getElement();
    element?.setAttribute('aria-label', marker.label);
    element?.firstElementChild?.setAttribute('aria-hidden', 'true');
    if (pin.options.interactive)
      element?.setAttribute('aria-current', String(marker.selected === true));
    else element?.setAttribute('role', 'img');
    return pin;
  }

  return (markers) => {
    const wanted = new Set(markers.map(({ id }) => id));
    for (const [id, { pin }] of shown) {
      if (wanted.has(id)) continue;
      pin.remove();
      shown.delete(id);
    }
    for (const marker of markers) {
      const before = shown.get(marker.id);
      const drawnFrom = JSON.stringify(marker);
      if (before?.drawnFrom === drawnFrom) continue;
      shown.set(marker.id, { pin: draw(marker, before?.pin), drawnFrom });
    }
  };
}
