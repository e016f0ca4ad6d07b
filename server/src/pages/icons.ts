import { html, type Markup } from '../html';

// Strokes on a 24-unit square.
const PATHS = {
  arrow: 'M5 12h14m-6-6 6 6-6 6',
  bowl: 'M3 12h18a9 8 0 0 1-18 0Zm5-4V6m4 2V4m4 4V6',
  cross: 'm7 7 10 10m0-10L7 17',
  eye: 'M2 12c5-9 15-9 20 0-5 9-15 9-20 0Zm7 0a3 3 0 0 0 6 0 3 3 0 0 0-6 0',
  flame: 'M12 2c4 4 3 8 0 8s-4-4 0-8ZM8 13h8v9H8Z',
  home: 'm3 11 9-8 9 8M5 10v10h5v-6h4v6h5V10',
  pin: 'M12 22c-4-4-7-8-7-12a7 7 0 0 1 14 0c0 4-3 8-7 12Zm-2-12a2 2 0 0 0 4 0 2 2 0 0 0-4 0',
  print: 'M7 8V3h10v5M7 17H3V8h18v9h-4M7 13h10v8H7Z',
  shield: 'm12 2 8 3v7c0 5-4 8-8 10-4-2-8-5-8-10V5Zm-3 10 2 2 4-5',
  tick: 'm5 13 4 4L19 7',
};

export type IconName = keyof typeof PATHS;

export function icon(name: IconName): Markup {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${PATHS[name]}" />
  </svg>`;
}
