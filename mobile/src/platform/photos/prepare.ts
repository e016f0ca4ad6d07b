import { PHOTO_LIMITS } from '@kapitaso/contract/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { centreSquare, devicePhotoName } from '@/domain/photos';
import { newId } from '@/platform/ids';

import { photoShelf } from './shelf';

const QUALITIES = [0.7, 0.5, 0.3];

export class PhotoNotKept extends Error {}

/** Re-encoding turns the photo upright and leaves its GPS and other metadata behind. */
async function squareJpeg(uri: string): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  // The picker's own width and height may be those from before the photo is turned upright.
  const upright = await editor.renderAsync();
  const { crop, side } = centreSquare(upright.width, upright.height);
  const square = await editor.crop(crop).resize({ width: side, height: side }).renderAsync();
  try {
    for (const compress of QUALITIES) {
      const saved = await square.saveAsync({ format: SaveFormat.JPEG, compress });
      if ((await photoShelf.sizeOf(saved.uri)) <= PHOTO_LIMITS.bytes) return saved.uri;
    }
    throw new Error('The photo does not compress to the upload limit.');
  } finally {
    // Full-size bitmaps would otherwise pile up faster than a cheap phone collects them.
    [editor, upright, square].forEach((held) => held.release());
  }
}

/** Makes a chosen photo fit for upload, keeps it on the device, and gives its name. */
export async function preparePhoto(uri: string): Promise<string> {
  const jpeg = await squareJpeg(uri);
  const name = devicePhotoName(newId(), Date.now());
  await photoShelf.keep(name, jpeg).catch((cause: unknown) => {
    throw new PhotoNotKept('The photo could not be stored.', { cause });
  });
  return name;
}
