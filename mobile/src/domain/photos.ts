import { HOUR_MS, PHOTO_LIMITS } from '@kapitaso/contract/limits';

// A photo is named by a string: the server's key, or a file name of this form while it is only
// on the device. Screens show both alike, and the outbox swaps one for the other as it uploads.
const DEVICE_PHOTO = /^device~(\d+)~/;

export function devicePhotoName(id: string, now: number): string {
  return `device~${now}~${id}.jpg`;
}

export function isDevicePhoto(photo: string): boolean {
  return DEVICE_PHOTO.test(photo);
}

/** A fresh photo is spared, since the form that took it may not have saved its draft yet. */
export function isAbandonedPhoto(photo: string, everythingStored: string, now: number): boolean {
  const keptAt = Number(DEVICE_PHOTO.exec(photo)?.[1]);
  return now - keptAt > HOUR_MS && !everythingStored.includes(photo);
}

interface SquareCut {
  crop: { originX: number; originY: number; width: number; height: number };
  side: number;
}

export function centreSquare(width: number, height: number): SquareCut {
  const shortest = Math.min(width, height);
  const originX = Math.floor((width - shortest) / 2);
  const originY = Math.floor((height - shortest) / 2);
  return {
    crop: { originX, originY, width: shortest, height: shortest },
    side: Math.min(shortest, PHOTO_LIMITS.longestSidePx),
  };
}
