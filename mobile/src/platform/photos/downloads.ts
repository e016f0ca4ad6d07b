import { Image } from 'expo-image';

/** Drops the server's photos that the device has kept. The library cannot drop only some. */
export async function forgetDownloadedPhotos(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
