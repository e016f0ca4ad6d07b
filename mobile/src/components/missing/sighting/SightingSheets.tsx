import type { Dog } from '@kapitaso/contract/dogs';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SeenHereSheet } from '@/components/activity/SeenHereSheet';
import { useSightingReceipt } from '@/hooks/useSightingReceipt';

import { ISawThemSheet } from './ISawThemSheet';

// The form is open while the profile's address says so, which lets a link or a feed card open it.
export const openSightingSheet = (): void => router.setParams({ sighting: 'new' });
const close = (): void => router.setParams({ sighting: undefined });

/** The sighting form over a profile: a missing pet's, or a stray's. */
export function SightingSheets({ dog }: { dog: Dog }): ReactElement | null {
  const { sighting } = useLocalSearchParams<{ sighting?: string }>();
  const receipt = useSightingReceipt();
  if (!useIsFocused() || receipt?.pet.id === dog.id) return null;
  if (sighting && dog.status === 'missing') return <ISawThemSheet dog={dog} onClose={close} />;
  if (sighting && dog.status === 'active') return <SeenHereSheet dog={dog} onClose={close} />;
  return null;
}
