import { useEffect, useState } from 'react';

import { choosePhotos, isCameraBlocked, type PhotoSource } from '@/platform/photos/picker';
import { PhotoNotKept, preparePhoto } from '@/platform/photos/prepare';
import { awaitPhoto, type PhotoDestination } from '@/stores/drafts';

interface PhotoIntake {
  sources: PhotoSource[];
  busy: boolean;
  problem: 'cameraDenied' | 'unreadable' | 'unsaved' | 'tooMany' | null;
  /** Gives up to `room` photos, ready for upload and kept on the device. */
  take: (source: PhotoSource, room: number) => Promise<string[]>;
}

export function usePhotoIntake(destination: PhotoDestination | null): PhotoIntake {
  const [cameraDenied, setCameraDenied] = useState(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<PhotoIntake['problem']>(null);

  useEffect(() => void isCameraBlocked().then((blocked) => blocked && setCameraDenied(true)), []);

  async function take(source: PhotoSource, room: number): Promise<string[]> {
    const fail = (error: unknown): string[] => {
      setProblem(error instanceof PhotoNotKept ? 'unsaved' : 'unreadable');
      return [];
    };
    setProblem(null);
    awaitPhoto(destination);
    const chosen = await choosePhotos(source, room).catch(fail);
    awaitPhoto(null);
    if (chosen === 'cameraDenied') {
      setCameraDenied(true);
      setProblem(chosen);
      return [];
    }
    if (chosen.length > room) setProblem('tooMany');

    setBusy(true);
    const photos: string[] = [];
    // One at a time: several full-size photos do not fit in a cheap phone's memory.
    for (const uri of chosen.slice(0, room))
      await preparePhoto(uri).then((photo) => photos.push(photo), fail);
    setBusy(false);
    return photos;
  }

  return { sources: cameraDenied ? ['gallery'] : ['camera', 'gallery'], busy, problem, take };
}
