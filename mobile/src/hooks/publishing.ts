import { pinOf } from '@/domain/place';
import type { MissingDetails } from '@/domain/missingForms';
import { missingDraftKey, unsentReportOf } from '@/domain/missingReports';
import { i18n } from '@/i18n/setup';
import { confirmByTouch } from '@/platform/haptics';
import { newId } from '@/platform/ids';
import { showToast } from '@/platform/toast';
import { replies } from '@/services/cache/client';
import { keys } from '@/services/cache/keys';
import { postAndFollow } from '@/services/outbox/sender';
import { saveDraft } from '@/stores/drafts';
import { discardFromOutbox, useOutboxStore } from '@/stores/outbox';
import { updatePet } from '@/stores/private/pets';

/** Puts a pet's missing report in the outbox, in place of a refused one, and only once. */
export function publishMissingReport(petId: string, { place, ...details }: MissingDetails): void {
  const { items, refused } = useOutboxStore.getState();
  if (unsentReportOf(petId, items)) return;

  const dogId = newId();
  const { name } = details;
  postAndFollow(
    {
      kind: 'dog',
      dogId,
      dogName: name,
      barangay: place.barangay,
      body: { ...details, ...pinOf(place), kind: 'missingPet', clientId: dogId, ownerPetId: petId },
    },
    ({ outcome }) => {
      if (outcome === 'sent') showToast({ message: i18n.t('missing.review.published', { name }) });
      // The reason may be an open report that this phone has not heard of.
      if (outcome === 'refused') void replies.invalidateQueries({ queryKey: keys.dogLists });
    },
  );
  updatePet(petId, { publicDogId: dogId });
  confirmByTouch();

  const mended = unsentReportOf(petId, refused);
  if (mended) discardFromOutbox(mended.id);
  saveDraft(missingDraftKey(petId), undefined);
}
