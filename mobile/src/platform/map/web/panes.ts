/**
 * Leaflet puts street tiles at 200, lines at 400 and markers at 600. Our own geography lies under
 * the tiles, so it shows just where they are absent, transparent or failed to load.
 */
export const PANES = {
  land: { name: 'land', zIndex: 100 },
  rings: { name: 'rings', zIndex: 140 },
  places: { name: 'places', zIndex: 150 },
  captions: { name: 'captions', zIndex: 450 },
} as const;

/** Leaflet takes strings as HTML, so text goes in as an element. */
export function textElement(text: string): HTMLElement {
  const element = document.createElement('span');
  element.textContent = text;
  return element;
}
