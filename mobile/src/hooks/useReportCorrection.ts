import type { DogCorrection, Profile } from '@kapitaso/contract/dogs';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal } from '@/domain/failures';
import { isDevicePhoto } from '@/domain/photos';
import { showToast } from '@/platform/toast';
import { replies } from '@/services/cache/client';
import { refreshDog } from '@/services/cache/dogs';
import { keys } from '@/services/cache/keys';
import { correctDog } from '@/services/dogs';
import { uploadPhoto } from '@/services/media';

/** Sends a correction, after uploading its new photos. A second try uploads none of them twice. */
export function useReportCorrection(
  dogId: string,
): UseMutationResult<Profile, Error, DogCorrection> {
  const { t } = useTranslation();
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
      replies.setQueryData(keys.profile(dogId), profile);
      void refreshDog(dogId);
      showToast({ message: t('missing.correct.done') });
    },
    onError: (error) => isRefusal(error, 'photoUnknown') && uploaded.clear(),
  });
}
