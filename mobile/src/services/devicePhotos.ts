import { isAbandonedPhoto } from '@/domain/photos';
import { photosFromBeforeRestart } from '@/platform/photos/picker';
import { preparePhoto } from '@/platform/photos/prepare';
import { photoShelf } from '@/platform/photos/shelf';
import { everythingStored } from '@/stores/deviceStore';
import { awaitedPhoto, awaitPhoto, readDraft, saveDraft } from '@/stores/drafts';

/** Puts a photo into its draft, if Android ended the app while it was being taken. */
export async function recoverCameraPhoto(): Promise<void> {
  const destination = awaitedPhoto();
  if (!destination) return;
  awaitPhoto(null);
  const recovered = await Promise.all((await photosFromBeforeRestart()).map(preparePhoto));
  if (recovered.length === 0) return;
  const { draftKey, field } = destination;
  const draft = readDraft(draftKey);
  saveDraft(draftKey, { ...draft, [field]: [draft?.[field] ?? [], recovered].flat() });
}

/** A photo stays as long as any store names it, so no feature has to know who else uses it. */
export async function sweepAbandonedPhotos(): Promise<void> {
  const [names, stored] = await Promise.all([photoShelf.names(), everythingStored()]);
  await Promise.all(
    names.filter((name) => isAbandonedPhoto(name, stored, Date.now())).map(photoShelf.remove),
  );
}
