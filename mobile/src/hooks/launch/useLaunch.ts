import interBold from '@assets/fonts/Inter-Bold.ttf';
import interRegular from '@assets/fonts/Inter-Regular.ttf';
import ionicons from '@assets/fonts/Ionicons.ttf';
import montserratBold from '@assets/fonts/Montserrat-Bold.ttf';
import type { QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { fonts } from '@/design/tokens';
import { scopeOf } from '@/domain/feed';
import { replies, restoreReplies } from '@/services/cache/client';
import { feedQuery } from '@/services/cache/feed';
import { recoverCameraPhoto } from '@/services/devicePhotos';
import { deviceStoresLoaded } from '@/stores/deviceStore';
import { usePreferences } from '@/stores/preferences';
import '@/stores/all';

import { followLanguage } from '@/hooks/useLanguage';

async function prepare(): Promise<void> {
  const fontsLoaded = loadAsync({
    [fonts.regular]: interRegular,
    [fonts.bold]: interBold,
    [fonts.display]: montserratBold,
    [fonts.icons]: ionicons,
  }).catch(console.warn);
  // A browser redraws its text when a font arrives; a phone must have it first.
  await Promise.all([deviceStoresLoaded(), restoreReplies(), Platform.OS !== 'web' && fontsLoaded]);
  // The first cards travel while the navigator is drawn, or while a newcomer reads Start.
  const { feedFilter, home } = usePreferences.getState();
  if (feedFilter !== 'followed')
    void replies.prefetchInfiniteQuery(feedQuery(scopeOf(feedFilter, home?.code)));
  followLanguage();
  await recoverCameraPhoto().catch(console.warn);
}

/** Reads what is saved on the device, with no wait for the network, and then gives the cache. */
export function useLaunch(): QueryClient | null {
  const [ready, setReady] = useState(false);
  useEffect(() => void prepare().then(() => setReady(true)), []);
  return ready ? replies : null;
}
