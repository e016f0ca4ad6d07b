// The app and the server's pages wear the same colours.

/** Colours that mean the same on any ground: the mark, map pins, and whatever lies over a photo. */
export const brand = {
  teal: '#0B5369',
  green: '#00785B',
  mango: '#FFB627',
  missing: '#C62828',
  ink: '#0F2933',
  white: '#FFFFFF',
  black: '#000000',
  plum: '#4A2C52',
  dusk: '#2A1830',
  cream: '#FBF5EA',
  candle: '#F2B84B',
  flame: '#FFF1C2',
  scrim: 'rgba(8, 24, 30, 0.6)',
  veil: 'rgba(255, 255, 255, 0.14)',
  photoShade: 'rgba(8, 24, 30, 0.85)',
  clear: 'rgba(8, 24, 30, 0)',
} as const;

/** Alaala's evening sky, from the top down. */
export const duskSky = {
  heights: [brand.dusk, brand.plum, '#6B4573'],
  afterglow: ['rgba(214, 140, 124, 0)', 'rgba(214, 140, 124, 0.3)', 'rgba(240, 170, 120, 0.9)'],
} as const;

const day = {
  page: '#F6FAFA',
  card: '#FFFFFF',
  well: '#EDF4F5',
  border: '#DCE6E9',
  outline: '#7F959F',
  text: '#0F2933',
  // One step darker than #5C7480, which falls short of 4.5:1 on tinted grounds.
  muted: '#566D79',
  primary: '#0B5369',
  primarySoft: '#E3EFF2',
  /** Text on `primary`, `good` and `missing`. */
  onFill: '#FFFFFF',
  good: '#00785B',
  goodSoft: '#E3F4EE',
  accent: '#FFB627',
  accentSoft: '#FFF4DA',
  accentText: '#7A5000',
  onAccent: '#0F2933',
  missing: '#C62828',
  missingSoft: '#FFEDED',
  scrim: brand.scrim,
  veil: brand.veil,
  onPhoto: brand.white,
};

export type Palette = typeof day;
export type ColourName = keyof Palette;

const night: Palette = {
  page: '#0B1A20',
  card: '#13272F',
  well: '#1A323B',
  border: '#27424C',
  outline: '#6A8591',
  text: '#E9F2F4',
  muted: '#9FB5BE',
  primary: '#7CCBE0',
  primarySoft: '#173A46',
  onFill: '#08181E',
  good: '#62D2AE',
  goodSoft: '#12372E',
  accent: '#FFB627',
  accentSoft: '#3A2E12',
  accentText: '#FFCE6E',
  onAccent: '#0F2933',
  missing: '#FF9490',
  missingSoft: '#3F1D1F',
  scrim: brand.scrim,
  veil: brand.veil,
  onPhoto: brand.white,
};

export const palettes = {
  everyday: { light: day, dark: night },
  alaala: {
    light: {
      ...day,
      page: brand.cream,
      card: '#FFFDF8',
      well: '#F5ECDC',
      border: '#EADFCB',
      outline: '#96849A',
      text: '#33203A',
      muted: '#6E5C72',
      primary: brand.plum,
      primarySoft: '#F0E6EF',
      accent: brand.candle,
      accentSoft: '#FCEFD0',
      onAccent: brand.dusk,
    },
    dark: {
      ...night,
      page: '#1B1120',
      card: '#281A2E',
      well: '#33223A',
      border: '#44304B',
      outline: '#8D7894',
      text: '#F7EEDF',
      muted: '#C0AEC2',
      primary: '#DDBCE4',
      primarySoft: '#3B2743',
      onFill: brand.dusk,
      accent: brand.candle,
      onAccent: brand.dusk,
    },
  },
} satisfies Record<string, Record<'light' | 'dark', Palette>>;

export type Mood = keyof typeof palettes;
