import satori, { type Font } from 'satori';
import type { CSSProperties, JSXElement } from 'satori/jsx';
import sharp from 'sharp';

import { brand } from '@kapitaso/contract/colours';

import { cropPhoto } from '../../media/renderPhoto';
import { PUBLIC_ASSETS, readAsset } from '../assets';
import { PREVIEW_SIZE, type Preview } from './preview';

const FONTS: Font[] = [
  { name: 'Inter', weight: 400, data: readAsset('Inter-Regular.ttf') },
  { name: 'Inter', weight: 700, data: readAsset('Inter-Bold.ttf') },
  { name: 'Montserrat', weight: 700, data: readAsset('Montserrat-Bold.ttf') },
];
const DISPLAY = { fontFamily: 'Montserrat', fontWeight: 700 } as const;

const MARGIN = 40;
const PHOTO = PREVIEW_SIZE.height - 2 * MARGIN;
const COLUMN = 520;

interface Look {
  ground: string;
  text: string;
  badge: CSSProperties;
  photo: CSSProperties;
}

const PILL = { padding: '10px 24px', borderRadius: 40 };
const SNAPSHOT = { borderRadius: 36, border: `8px solid ${brand.white}` };

const LOOKS: Record<Preview['look'], Look> = {
  missing: {
    ground: brand.missing,
    text: brand.white,
    badge: { ...PILL, background: brand.white, color: brand.missing, fontSize: 34 },
    photo: SNAPSHOT,
  },
  found: {
    ground: brand.green,
    text: brand.white,
    badge: { ...PILL, background: brand.white, color: brand.green, fontSize: 34 },
    photo: SNAPSHOT,
  },
  stray: {
    ground: brand.teal,
    text: brand.white,
    badge: { ...PILL, background: brand.mango, color: brand.ink },
    photo: SNAPSHOT,
  },
  memorial: {
    ground: `linear-gradient(${brand.dusk}, ${brand.plum})`,
    text: brand.cream,
    badge: { color: brand.candle, paddingTop: 24 },
    photo: { borderRadius: '275px 275px 36px 36px', border: `6px solid ${brand.candle}` },
  },
};

const element = (type: string, props: object): JSXElement => ({ type, props, key: null });

const box = (style: CSSProperties, ...children: JSXElement[]): JSXElement =>
  element('div', { style: { display: 'flex', ...style }, children });

const words = (text: string, style: CSSProperties): JSXElement =>
  element('div', { style: { display: 'block', ...style }, children: text });

function picture(bytes: Buffer, type: string, side: number, style: CSSProperties): JSXElement {
  const src = `data:${type};base64,${bytes.toString('base64')}`;
  return element('img', {
    src,
    style: { width: side, height: side, boxSizing: 'border-box', ...style },
  });
}

/** About how wide a text is in Montserrat Bold, in ems. */
function widthOf(text: string): number {
  const widths = Array.from(text, (letter) => {
    if (/[MWmw@Ææ—]/.test(letter)) return 1.15;
    if (/[ ijlI.,'’]/.test(letter)) return 0.33;
    return /\p{Lu}/u.test(letter) ? 0.8 : 0.66;
  });
  return widths.reduce((sum: number, width) => sum + width, 0);
}

/** As large as keeps each word whole, on one full line or on two or three ragged ones. */
function nameSize(name: string): number {
  const widest = Math.max(...name.split(' ').map(widthOf));
  const filling = (lines: number, largest: number): number =>
    Math.min(largest, COLUMN / widest, (lines * COLUMN) / widthOf(name));
  return Math.max(36, filling(1, 120), filling(1.6, 84), filling(2.3, 52));
}

function confetti(): JSXElement[] {
  const colours = [brand.mango, brand.white, brand.flame];
  const pieces = [
    [1010, 22],
    [1068, 64],
    [1122, 20],
    [1160, 78],
    [1112, 118],
    [1168, 156],
    [1164, 452],
    [1120, 504],
    [1166, 548],
    [1104, 584],
  ];
  return pieces.map(([left, top], index) =>
    box({
      position: 'absolute',
      left,
      top,
      width: 14,
      height: index % 2 ? 14 : 30,
      borderRadius: index % 2 ? 7 : 4,
      background: colours[index % colours.length],
      transform: `rotate(${25 + index * 47}deg)`,
    }),
  );
}

function candle(): JSXElement[] {
  const part = (width: number, height: number, top: number, style: CSSProperties): JSXElement =>
    box({ position: 'absolute', left: 1116 - width / 2, top, width, height, ...style });
  return [
    part(220, 220, 388, {
      background: `radial-gradient(circle, ${brand.candle}66, ${brand.candle}00 65%)`,
    }),
    part(26, 26, 486, {
      borderRadius: '0 14px 13px 14px',
      background: `linear-gradient(135deg, ${brand.candle}, ${brand.flame})`,
      transform: 'scaleY(1.45) rotate(45deg)',
    }),
    part(36, 64, 526, { borderRadius: 6, background: brand.cream }),
  ];
}

function column({ look, badge, name, lead, detail, action }: Preview): JSXElement {
  const { mark } = PUBLIC_ASSETS;
  return box(
    { width: COLUMN, flexDirection: 'column', justifyContent: 'space-between' },
    box(
      {},
      words(badge.toUpperCase(), {
        ...DISPLAY,
        fontSize: 28,
        letterSpacing: 2,
        ...LOOKS[look].badge,
      }),
    ),
    box(
      { flexDirection: 'column', gap: 12 },
      words(name, {
        ...DISPLAY,
        fontSize: nameSize(name),
        lineHeight: 1.1,
        wordBreak: 'break-word',
      }),
      words(lead, { fontSize: 32, fontWeight: 700, lineHeight: 1.25, lineClamp: 3 }),
      words(detail, { fontSize: 28, lineHeight: 1.35, whiteSpace: 'pre-line' }),
    ),
    box(
      { alignItems: 'center', gap: 16 },
      picture(mark.bytes, mark.type, 72, {
        borderRadius: 36,
        border: `3px solid ${LOOKS[look].text}`,
      }),
      box(
        { flexDirection: 'column' },
        words('Kapitaso', { ...DISPLAY, fontSize: 30 }),
        words(action, { fontSize: 25 }),
      ),
    ),
  );
}

export async function drawPreview(preview: Preview, photo: Buffer): Promise<Buffer> {
  const look = LOOKS[preview.look];
  const scene = box(
    {
      ...PREVIEW_SIZE,
      boxSizing: 'border-box',
      position: 'relative',
      justifyContent: 'space-between',
      padding: MARGIN,
      background: look.ground,
      color: look.text,
      fontFamily: 'Inter',
    },
    ...(preview.look === 'found' ? confetti() : []),
    ...(preview.look === 'memorial' ? candle() : []),
    picture(await cropPhoto(photo, PHOTO), 'image/jpeg', PHOTO, look.photo),
    column(preview),
  );
  const svg = await satori(scene, { ...PREVIEW_SIZE, fonts: FONTS });
  // Full colour resolution keeps white letters on red sharp.
  return sharp(Buffer.from(svg)).jpeg({ quality: 82, chromaSubsampling: '4:4:4' }).toBuffer();
}
