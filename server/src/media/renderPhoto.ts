import sharp from 'sharp';

import { brand } from '@kapitaso/contract/colours';
import { PHOTO_LIMITS } from '@kapitaso/contract/limits';

import { Refusal } from '../refusal';
import { RENDITIONS, type RenditionRule, type Renditions } from './renditions';

// No picture is worked on twice, and one thread for each keeps the process small.
sharp.cache(false);
sharp.concurrency(1);

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const LOWEST_QUALITY = 40;

function refuseUnreadable(): never {
  throw new Refusal('photoUnreadable');
}

async function requireSmallJpeg(upload: Buffer): Promise<void> {
  // Checked first, so that an upload never reaches the decoders of other formats.
  if (!upload.subarray(0, JPEG_START.length).equals(JPEG_START)) refuseUnreadable();

  const photo = sharp(upload, { limitInputPixels: false });
  const { width, height } = await photo.metadata().catch(refuseUnreadable);
  if (Math.max(width, height) > PHOTO_LIMITS.longestSidePx) throw new Refusal('photoTooManyPixels');
}

/** A busy picture is made smaller and plainer until it fits. */
async function encode(picture: Buffer, rule: RenditionRule): Promise<Buffer> {
  const encoded = await sharp(picture, { autoOrient: true })
    .resize(rule.sidePx, rule.sidePx, { fit: 'inside', withoutEnlargement: true })
    .toFormat(rule.format, { quality: rule.quality, effort: 2 })
    .toBuffer();
  if (encoded.length <= rule.mostBytes) return encoded;
  return encode(picture, {
    ...rule,
    sidePx: Math.round(rule.sidePx * 0.85),
    quality: Math.max(LOWEST_QUALITY, rule.quality - 10),
  });
}

/** Every rendition is encoded afresh, and sharp carries no metadata over unless it is asked to. */
export async function renderPhoto(upload: Buffer): Promise<Renditions> {
  await requireSmallJpeg(upload);
  // Only a whole decode finds a file that was cut short.
  const full = await encode(upload, RENDITIONS.full).catch(refuseUnreadable);
  return {
    full,
    card: await encode(full, RENDITIONS.card),
    thumb: await encode(full, RENDITIONS.thumb),
  };
}

/** The middle of a picture that the server already holds, as a square JPEG. */
export function cropPhoto(picture: Buffer, sidePx: number): Promise<Buffer> {
  return sharp(picture)
    .resize(sidePx, sidePx)
    .flatten({ background: brand.teal })
    .jpeg({ quality: 85 })
    .toBuffer();
}
