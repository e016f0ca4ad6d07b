// Browsers and iPhones draw these as they are; `npm run assets` turns them into Android's pictures.
import type { MapMarker } from './types';

export type MarkerFace = Pick<MapMarker, 'look' | 'selected'>;
export type MarkerInks = Record<'teal' | 'missing' | 'mango' | 'white' | 'ink', string>;

interface MarkerArt {
  width: number;
  height: number;
  /** How far down the picture the marked spot is. */
  anchorY: number;
  shapes: string;
  /** Centred on the picture. */
  caption?: { text: string; colour: string; size: number };
}

const TOUCH = 44;
const PIN = { height: 50, tip: 46, selectedScale: 1.32 };

const DROP = 'M22 46C19 39.5 6 32 6 20a16 16 0 0 1 32 0C38 32 25 39.5 22 46Z';
const SIGN = 'M18.5 3.5a5 5 0 0 1 7 0l15 15a5 5 0 0 1 0 7L27 39l-5 7-5-7L3.5 25.5a5 5 0 0 1 0-7Z';
const PAW =
  '<ellipse cx="14.2" cy="18.4" rx="2.1" ry="2.7" transform="rotate(-24 14.2 18.4)"/><ellipse cx="19" cy="13.8" rx="2.3" ry="3.1" transform="rotate(-8 19 13.8)"/><ellipse cx="25" cy="13.8" rx="2.3" ry="3.1" transform="rotate(8 25 13.8)"/><ellipse cx="29.8" cy="18.4" rx="2.1" ry="2.7" transform="rotate(24 29.8 18.4)"/><path d="M22 19c-3 0-3.6 2.6-5.2 4.2-2 2.2-.6 5.2 2.2 4.8 1.2-.2 1.9-.6 3-.6s1.8.4 3 .6c2.8.4 4.2-2.6 2.2-4.8C25.6 21.6 25 19 22 19Z"/>';
const EXCLAMATION =
  '<path d="M19.3 13.5a2.7 2.7 0 0 1 5.4 0l-.8 9.7a1.9 1.9 0 0 1-3.8 0Z"/><circle cx="22" cy="30" r="2.6"/>';

function pin(
  outline: string,
  emblem: string,
  fill: string,
  selected: boolean,
  inks: MarkerInks,
): MarkerArt {
  const scale = selected ? PIN.selectedScale : 1;
  const shadow = `<ellipse cx="22" cy="46.5" rx="7" ry="2.5" fill="${inks.ink}" opacity=".25"/>`;
  const body = `<path d="${outline}" fill="${fill}" stroke="${selected ? inks.mango : inks.white}" stroke-width="${selected ? 2.8 : 2}" stroke-linejoin="round"/>`;
  return {
    width: Math.round(TOUCH * scale),
    height: Math.round(PIN.height * scale),
    anchorY: Math.round(PIN.tip * scale),
    shapes: `<g transform="scale(${scale})">${shadow}${body}<g fill="${inks.white}">${emblem}</g></g>`,
  };
}

function disc(radius: number, fill: string, edge: string, halo: string | null): MarkerArt {
  const middle = Math.max(TOUCH / 2, radius + 6);
  const circle = (r: number, paint: string): string =>
    `<circle cx="${middle}" cy="${middle}" r="${r}" ${paint}/>`;
  return {
    width: 2 * middle,
    height: 2 * middle,
    anchorY: middle,
    shapes:
      (halo ? circle(radius + 6, `fill="${halo}" opacity=".22"`) : '') +
      circle(radius, `fill="${fill}" stroke="${edge}" stroke-width="2.2"`),
  };
}

/** Rounded down, so that a marker never claims more dogs than there are. */
export function shortCount(count: number): string {
  if (count < 1000) return String(count);
  const [amount, unit] = count < 1e6 ? [count / 1e3, 'k'] : [count / 1e6, 'M'];
  return `${amount < 10 ? Math.floor(amount * 10) / 10 : Math.floor(amount)}${unit}`;
}

/** `wording` replaces a cluster's count or a stop's number. */
export function drawMarker(
  { look, selected = false }: MarkerFace,
  inks: MarkerInks,
  wording?: string,
): MarkerArt {
  switch (look.kind) {
    case 'stray':
      return pin(DROP, PAW, inks.teal, selected, inks);
    case 'missing':
      return pin(SIGN, EXCLAMATION, inks.missing, selected, inks);
    case 'cluster': {
      const text = wording ?? shortCount(look.count);
      const art = disc(
        14 + 2 * text.length,
        inks.teal,
        selected ? inks.mango : inks.white,
        inks.teal,
      );
      const badge = `<g transform="translate(${art.width - 20} 0) scale(.45)"><rect x="7" y="7" width="30" height="30" rx="5" transform="rotate(45 22 22)" fill="${inks.missing}" stroke="${inks.white}" stroke-width="3.5"/><g fill="${inks.white}">${EXCLAMATION}</g></g>`;
      return {
        ...art,
        shapes: art.shapes + (look.hasMissing ? badge : ''),
        caption: { text, colour: inks.white, size: 14 },
      };
    }
    case 'trailStop': {
      const caption = { text: wording ?? String(look.number), size: 13 };
      if (selected) {
        return {
          ...disc(15, inks.mango, inks.white, inks.mango),
          caption: { ...caption, colour: inks.ink },
        };
      }
      return look.latest
        ? {
            ...disc(15, inks.missing, inks.white, inks.missing),
            caption: { ...caption, colour: inks.white },
          }
        : {
            ...disc(12, inks.white, inks.missing, null),
            caption: { ...caption, colour: inks.missing },
          };
    }
  }
}

export function markerSvg({ width, height, shapes, caption }: MarkerArt, font?: string): string {
  const text =
    caption && font
      ? `<text x="${width / 2}" y="${height / 2 + caption.size * 0.36}" text-anchor="middle" font-family="${font}" font-size="${caption.size}" fill="${caption.colour}">${caption.text}</text>`
      : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${shapes}${text}</svg>`;
}

const LAYERS = { stray: 1, cluster: 2, trailStop: 3, missing: 5 };

/** Which marker lies on top where two overlap. */
export function markerLayer({ look, selected }: MarkerFace): number {
  if (selected) return 6;
  return LAYERS[look.kind] + Number(look.kind === 'trailStop' && look.latest);
}
