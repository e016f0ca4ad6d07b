import type { PhotoSize } from '@kapitaso/contract/vocabulary';
import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';

import { isDevicePhoto } from '@/domain/photos';
import { photoShelf } from '@/platform/photos/shelf';
import { photoUrl } from '@/services/media';
import { useSessionStore } from '@/stores/session';

/** `guarded` sends the token, for photos that not everyone may see. */
export function usePhotoSource(
  photo: string | null | undefined,
  size: PhotoSize | undefined,
  guarded: boolean,
): ImageSource | null {
  const token = useSessionStore(({ session }) => (guarded ? session?.token : undefined));
  const [onDevice, setOnDevice] = useState<{ photo: string; uri: string }>();

  useEffect(() => {
    if (photo && isDevicePhoto(photo))
      void photoShelf.uriOf(photo).then((uri) => uri && setOnDevice({ photo, uri }));
  }, [photo]);

  return useMemo(() => {
    if (!photo) return null;
    if (isDevicePhoto(photo)) return onDevice?.photo === photo ? { uri: onDevice.uri } : null;
    return {
      uri: photoUrl(photo, size),
      ...(token && { headers: { Authorization: `Bearer ${token}` } }),
    };
  }, [photo, size, token, onDevice]);
}
