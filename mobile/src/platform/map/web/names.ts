import type { BarangayOutline } from '@kapitaso/contract/places';
import L from 'leaflet';

import { brand } from '@/design/tokens';
import { drawMarker } from '@/platform/map/markerArt';
import type { MapMarker } from '@/platform/map/types';

import { ringCaptionsBox, STREET_ZOOM } from './distanceRings';
import { barangayCaptions, placeNames, signposts, type Name } from './nameCandidates';
import { PANES, textElement } from './panes';

interface Content {
  outlines: BarangayOutline[];
  markers: MapMarker[];
}

/** A generous letter width for each style in map.css: measuring would wait on the fonts. */
const LETTER_WIDTH = { city: 8.4, town: 7, village: 6.4, barangay: 8, signpost: 6.4 };
const LINE = { height: 14, mostLetters: 14 };
const ARROW_HEIGHT = 16;
/** The corner that the scale and the credit line take. */
const CREDITS = { width: 260, height: 40 };
const BREATHING_ROOM = L.point(10, 8);
/** Where a marker covers a name's own spot, it may stand this far below or above. */
const SHIFTS = [0, 20, -20, 36, -36];

function wrap(text: string): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const joined = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && joined.length <= LINE.mostLetters) lines[lines.length - 1] = joined;
    else lines.push(word);
  }
  return lines;
}

function sizeOf({ kind, text }: Name): L.Point {
  const lines = wrap(text);
  return L.point(
    Math.max(...lines.map((line) => line.length)) * LETTER_WIDTH[kind],
    lines.length * LINE.height + (kind === 'signpost' ? ARROW_HEIGHT : 0),
  );
}

function label(name: Name, shift: number): L.Marker {
  const html = textElement(wrap(name.text).join('\n'));
  if (name.bearing !== undefined) html.style.setProperty('--bearing', `${name.bearing}rad`);
  const iconSize = sizeOf(name);
  const iconAnchor = iconSize.divideBy(2).subtract([0, shift]);
  return L.marker(name.at, {
    icon: L.divIcon({ className: `map-name map-${name.kind}`, html, iconSize, iconAnchor }),
    pane: (name.kind === 'barangay' ? PANES.captions : PANES.places).name,
    interactive: false,
    keyboard: false,
  });
}

/** Writes as many names as fit without touching each other or a marker, the weightiest first. */
export function attachNames(map: L.Map): { update: (changes: Partial<Content>) => void } {
  const content: Content = { outlines: [], markers: [] };
  let shown = new Map<string, L.Marker>();
  let frame = 0;

  function layOut(): void {
    const view = L.bounds([0, 0], map.getSize());
    const markerBoxes = content.markers.map((marker) => {
      const { width, height, anchorY } = drawMarker(marker, brand);
      const corner = map.latLngToContainerPoint(marker).subtract([width / 2, anchorY]);
      return L.bounds(corner, corner.add([width, height]));
    });
    if (map.getZoom() >= STREET_ZOOM) markerBoxes.push(ringCaptionsBox(map, content.markers));
    const { y: foot } = map.getSize();
    const nameBoxes = [L.bounds([0, foot - CREDITS.height], [CREDITS.width, foot])];
    const kept = new Map<string, L.Marker>();

    for (const name of [
      ...barangayCaptions(map, content.outlines),
      ...placeNames(map),
      ...signposts(map),
    ]) {
      const spot = map.latLngToContainerPoint(name.at);
      const boxAt = (shift: number, room = L.point(0, 0)): L.Bounds => {
        const [middle, half] = [spot.add([0, shift]), sizeOf(name).divideBy(2).add(room)];
        return L.bounds(middle.subtract(half), middle.add(half));
      };
      const isClear = (box: L.Bounds, of: L.Bounds[]): boolean =>
        !of.some((other) => other.overlaps(box));
      const shift = SHIFTS.find((each) => isClear(boxAt(each), markerBoxes));
      if (shift === undefined || !isClear(boxAt(shift), nameBoxes)) continue;
      const followsView = name.kind === 'barangay' || name.kind === 'signpost';
      if (followsView && !view.contains(boxAt(shift))) continue;

      nameBoxes.push(boxAt(shift, BREATHING_ROOM));
      const key = [name.text, name.at.lat, name.at.lng, shift].join();
      kept.set(key, shown.get(key) ?? label(name, shift).addTo(map));
    }
    for (const [key, stale] of shown) if (!kept.has(key)) stale.remove();
    shown = kept;
  }

  function layOutSoon(): void {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(layOut);
  }

  map.on('moveend', layOutSoon).on('unload', () => cancelAnimationFrame(frame));
  return {
    update(changes) {
      Object.assign(content, changes);
      layOutSoon();
    },
  };
}
