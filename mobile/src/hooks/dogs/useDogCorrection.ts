import type { DogCorrection, Profile } from '@kapitaso/contract/dogs';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { isRefusal } from '@/domain/failures';
import { isDevicePhoto } from '@/domain/photos';
import { confirmByTouch } from '@/platform/haptics';
import { showToast } from '@/platform/toast';
import { amendProfile } from '@/services/cache/dogs';
import { correctDog } from '@/services/dogs';
import { uploadPhoto } from '@/services/media';

/** Sends a correction, after uploading its new photos. A second try uploads none of them twice. */
export function useDogCorrection(
  dogId: string,
  thanks: string,
): UseMutationResult<Profile, Error, DogCorrection> {
  const [uploaded] = useState(() => new Map<string, string>());

  async function keyOf(photo: string): Promise<string> {
    if (isDevicePhoto(photo) && !uploaded.has(photo)) uploaded.set(photo, await uploadPhoto(photo));
    return uploaded.get(photo) ?? photo;
  }

  return useMutation({
    mutationFn: async ({ photoKeys, ...correction }) =>
      correctDog(dogId, {
        ...correction,
        photoKeys: photoKeys && (await Promise.all(photoKeys.map(keyOf))),
      }),
    onSuccess: (profile) => {
      confirmByTouch();
      amendProfile(dogId, profile);
      showToast({ message: thanks });
    },
    onError: (error) => isRefusal(error, 'photoUnknown') && uploaded.clear(),
  });
}
