import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { PhotoViewer } from '@/components/ui/PhotoViewer';
import { isDevicePhoto } from '@/domain/photos';

type DogPhotoViewerProps = Omit<ComponentProps<typeof PhotoViewer>, 'onReport'> & { dogId: string };

/** A dog's photos at full size, each of which can be reported once the server has it. */
export function DogPhotoViewer({ dogId, ...viewer }: DogPhotoViewerProps): ReactElement {
  const report = (photoKey: string): void =>
    router.push({ pathname: `/dogs/${dogId}/report`, params: { photoKey } });
  return (
    <PhotoViewer {...viewer} onReport={viewer.photos.some(isDevicePhoto) ? undefined : report} />
  );
}
