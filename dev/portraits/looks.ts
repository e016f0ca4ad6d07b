import type { CoatColour } from '@kapitaso/contract/vocabulary';

export interface Coat {
  base: string;
  light: string;
  shade: string;
  /** The muzzle, cheeks and chest, which are paler on nearly every dog. */
  pale: string;
  ink: string;
}

const coat = (base: string, light: string, shade: string, pale: string, ink: string): Coat => ({
  base,
  light,
  shade,
  pale,
  ink,
});

export const COATS: Record<CoatColour, Coat> = {
  black: coat('#38343D', '#8388A3', '#0F0C16', '#57525D', '#0D0A10'),
  brown: coat('#8D532D', '#D2935A', '#3F1A16', '#BC8654', '#2E140D'),
  tan: coat('#DB9848', '#FFD794', '#8E3F22', '#F8DFB2', '#59280F'),
  cream: coat('#F0D5A2', '#FFF6DC', '#B36F43', '#FFF4DD', '#74452A'),
  white: coat('#F8F1E6', '#FFFFFF', '#9C8590', '#FFFDF8', '#675257'),
  grey: coat('#8F9097', '#D9DBE0', '#3C3852', '#CBC9C8', '#2A2733'),
  brindle: coat('#9C6A3D', '#E3B277', '#4A2318', '#C99B66', '#2B160D'),
  spotted: coat('#F8F1E6', '#FFFFFF', '#958496', '#FFFDF8', '#54454D'),
};

export const WHITE_FUR = '#FCF6EA';
export const TAN_POINTS = '#CE8C48';

export type Ear = 'pricked' | 'folded' | 'floppy' | 'sideways';
export type Marking = 'mask' | 'blaze' | 'bib' | 'socks' | 'points' | 'saddle' | 'eyePatch';
export type Expression = 'grin' | 'calm' | 'hopeful' | 'drowsy' | 'cheeky' | 'bliss' | 'asleep';

/** What stays the same about a dog from one picture to the next. */
export interface Look {
  coat: CoatColour;
  /** One kind for both, or the left and the right. */
  ears: Ear | readonly [Ear, Ear];
  markings?: readonly Marking[];
  /** The colour of spots, a saddle or an eye patch. */
  patches?: CoatColour;
  build?: 'puppy' | 'thin' | 'stocky';
  old?: boolean;
  collar?: string;
  bandana?: string;
}

export const has = (look: Look, marking: Marking): boolean => !!look.markings?.includes(marking);
export const patchCoat = (look: Look): Coat => COATS[look.patches ?? 'black'];
