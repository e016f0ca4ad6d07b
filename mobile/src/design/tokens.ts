import type { ColourName } from '@kapitaso/contract/colours';
import type { CoatColour } from '@kapitaso/contract/vocabulary';
import type { TextStyle } from 'react-native';

export * from '@kapitaso/contract/colours';

/** A meaning, as the colour of its text and of the tint behind it. */
export const tones = {
  neutral: { ink: 'muted', tint: 'well' },
  primary: { ink: 'primary', tint: 'primarySoft' },
  good: { ink: 'good', tint: 'goodSoft' },
  accent: { ink: 'accentText', tint: 'accentSoft' },
  missing: { ink: 'missing', tint: 'missingSoft' },
} as const satisfies Record<string, { ink: ColourName; tint: ColourName }>;

export type Tone = keyof typeof tones;

/** Each coat's ground colour, and its marking where it has one. */
export const coatSwatches: Record<CoatColour, readonly [ground: string, marking?: string]> = {
  black: ['#26221F'],
  brown: ['#7A4A28'],
  tan: ['#CF9552'],
  cream: ['#F0DDB6'],
  white: ['#FFFFFF'],
  grey: ['#94999C'],
  brindle: ['#A06E3C', '#3A2817'],
  spotted: ['#FFFFFF', '#26221F'],
};

const mapByDay = {
  water: '#C3E0E8',
  shallows: '#D0E8EE',
  shore: '#A3CAD5',
  land: '#F1F5F0',
  grid: '#E7EDE7',
  gridBold: '#DBE4DE',
  ring: '#9FBDC4',
  boundary: '#7FB0BD',
  town: '#27434E',
  village: '#566D79',
  barangay: '#0B5369',
  trail: '#C62828',
  trailEdge: '#FFFFFF',
  /** A CSS filter for street tiles, which come in daylight colours only. */
  streetsFilter: 'none',
};

export type MapColours = typeof mapByDay;

export const mapColours: Record<'light' | 'dark', MapColours> = {
  light: mapByDay,
  dark: {
    water: '#08171D',
    shallows: '#0C2029',
    shore: '#2F5360',
    land: '#1A3038',
    grid: '#1E363F',
    gridBold: '#25404A',
    ring: '#456B78',
    boundary: '#4F8797',
    town: '#DCE9EC',
    village: '#9FB5BE',
    barangay: '#9BD8E8',
    trail: '#FF9490',
    trailEdge: '#08181E',
    streetsFilter:
      'invert(1) brightness(1.15) contrast(0.84) sepia(1) hue-rotate(152deg) saturate(1.8)',
  },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 } as const;

export const corner = { tile: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const size = {
  touch: 44,
  button: 50,
  circle: 40,
  thumbnail: 72,
  photoTile: 80,
  icon: 22,
  smallIcon: 16,
  topBar: 56,
  tabBar: 60,
  /** The phone-width column in a wide browser window. */
  column: 460,
  /** Under this height, pictures give way to words. */
  shortScreen: 720,
  /** Room at the foot of a tab's list for the floating Tag button. */
  floatingClearance: 88,
} as const;

export const fonts = {
  display: 'Montserrat-Bold',
  regular: 'Inter-Regular',
  bold: 'Inter-Bold',
  icons: 'Ionicons',
} as const;

export const textStyles = {
  title: { fontFamily: fonts.display, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fonts.display, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: fonts.display, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 20 },
  prose: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  strong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export const shadow = {
  card: '0 2px 6px rgba(0, 0, 0, 0.08)',
  floating: '0 4px 14px rgba(8, 24, 30, 0.24)',
} as const;
