import type { Dog } from '@kapitaso/contract/dogs';
import { create } from 'zustand';

import type { Sighting } from '@/domain/forms/missingForms';
import type { Verdict } from '@/domain/outbox/verdict';
import { pinOf } from '@/domain/place';
import { i18n } from '@/i18n/setup';
import { confirmByTouch } from '@/platform/haptics';
import { newId } from '@/platform/ids';
import { showToast } from '@/platform/toast';
import { post } from '@/services/outbox/sender';

export interface SightingReceipt {
  sightingId: string;
  pet: Dog;
  withMe: boolean;
  verdict: Verdict;
}

/** What has become of the sighting just sent, until its sender has seen enough. */
export const useSightingReceipt = create<SightingReceipt | null>(() => null);

export function closeReceipt(): void {
  useSightingReceipt.setState(null, true);
}

export function sendSighting(pet: Dog, { place, ...sighting }: Sighting): void {
  const sightingId = newId();
  const verdict: Verdict = { outcome: 'waiting', progress: {} };
  useSightingReceipt.setState({ sightingId, pet, withMe: sighting.withMe, verdict });
  post({
    kind: 'activity',
    dogId: pet.id,
    dogName: pet.name,
    barangay: place.barangay,
    body: { ...sighting, ...pinOf(place), type: 'sighting', clientId: sightingId },
  });
}

/** On the receipt if that is still open, or else in a toast once the owner has been told. */
export function tellSighter(sightingId: string, verdict: Verdict): void {
  const isShown = useSightingReceipt.getState()?.sightingId === sightingId;
  if (isShown) useSightingReceipt.setState({ verdict });
  if (verdict.outcome !== 'sent') return;
  confirmByTouch();
  if (!isShown) showToast({ message: i18n.t('sighting.receipt.sent') });
}
