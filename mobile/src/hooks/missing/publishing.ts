import type { MissingDetails } from '@/domain/forms/missingForms';
import { missingDraftKey, unsentReportOf } from '@/domain/missingReports';
import { pinOf } from '@/domain/place';
import { confirmByTouch } from '@/platform/haptics';
import { newId } from '@/platform/ids';
import { carryOver, post } from '@/services/outbox/sender';
import { saveDraft } from '@/stores/drafts';
import { useOutboxStore } from '@/stores/outbox';
import { updatePet } from '@/stores/private/pets';

/** Puts a pet's missing report in the outbox, in place of a refused one, and only once. */
export function publishMissingReport(petId: string, { place, ...details }: MissingDetails): void {
  const { items, refused } = useOutboxStore.getState();
  if (unsentReportOf(petId, items)) return;

  const dogId = newId();
  const { name } = details;
  post({
    kind: 'dog',
    dogId,
    dogName: name,
    barangay: place.barangay,
    body: { ...details, ...pinOf(place), kind: 'missingPet', clientId: dogId, ownerPetId: petId },
  });
  updatePet(petId, { publicDogId: dogId });
  confirmByTouch();

  const mended = unsentReportOf(petId, refused);
  if (mended) carryOver(mended.id, { dogId, dogName: name });
  saveDraft(missingDraftKey(petId), undefined);
}
