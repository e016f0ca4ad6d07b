import { PHOTO_LIMITS } from '@kapitaso/contract/limits';
import { PHOTO_SIZES } from '@kapitaso/contract/vocabulary';

export const RENDITION_NAMES = ['full', ...PHOTO_SIZES] as const;
export type Rendition = (typeof RENDITION_NAMES)[number];
export type Renditions = Record<Rendition, Buffer>;

export interface RenditionRule {
  format: 'jpeg' | 'webp';
  sidePx: number;
  quality: number;
  mostBytes: number;
}

export const RENDITIONS: Record<Rendition, RenditionRule> = {
  full: {
    format: 'jpeg',
    sidePx: PHOTO_LIMITS.longestSidePx,
    quality: 82,
    mostBytes: PHOTO_LIMITS.bytes,
  },
  card: { format: 'webp', sidePx: 640, quality: 68, mostBytes: 50_000 },
  thumb: { format: 'webp', sidePx: 200, quality: 68, mostBytes: 12_000 },
};
