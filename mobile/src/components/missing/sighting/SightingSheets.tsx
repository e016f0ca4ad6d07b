import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SeenHereSheet } from '@/components/activity/SeenHereSheet';
import { useKnownDog } from '@/hooks/dogs/useKnownDog';
import { useSightingReceipt } from '@/hooks/missing/useSightingReceipt';

import { ISawThemSheet } from './ISawThemSheet';
import { ReceiptSheet } from './ReceiptSheet';

// The form is open while the profile's address says so, which lets a link or a feed card open it.
export const openSightingSheet = (): void => router.setParams({ sighting: 'new' });
const close = (): void => router.setParams({ sighting: undefined });

/** The sighting form and then its receipt, which work even where the profile cannot load. */
export function SightingSheets({ dogId }: { dogId: string }): ReactElement | null {
  const { sighting } = useLocalSearchParams<{ sighting?: string }>();
  const dog = useKnownDog(dogId);
  const receipt = useSightingReceipt();
  if (!useIsFocused()) return null;
  if (receipt?.pet.id === dogId) return <ReceiptSheet {...receipt} />;
  if (sighting && dog?.status === 'missing') return <ISawThemSheet dog={dog} onClose={close} />;
  if (sighting && dog?.status === 'active') return <SeenHereSheet dog={dog} onClose={close} />;
  return null;
}
