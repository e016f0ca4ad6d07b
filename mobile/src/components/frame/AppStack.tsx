import { router, Stack, useNavigationContainerRef } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { deferredScreensQuery } from '@/components/deferred/deferred';
import { useIdleChores } from '@/hooks/launch/useIdleChores';
import { useServerSync } from '@/hooks/launch/useServerSync';
import { useReminderAlarms } from '@/hooks/reminders/useReminderAlarms';
import { useSessionStore } from '@/stores/session';

function returnToStart(screen?: { name: string }): void {
  // A sign-in whose reply was lost ends the old token too, and signing in again is the cure.
  if (screen?.name === 'sign-in' || screen?.name === 'verify') return;
  // The tabs lead to Start by themselves once they are in front.
  router.dismissTo('/');
}

/** Every screen, and the work that goes on behind them all. */
export function AppStack(): ReactElement {
  useServerSync();
  useReminderAlarms();
  useIdleChores(deferredScreensQuery);
  const navigation = useNavigationContainerRef();
  useEffect(
    () =>
      useSessionStore.subscribe(
        (now, before) =>
          before.stage === 'started' &&
          now.stage !== 'started' &&
          returnToStart(navigation.getCurrentRoute()),
      ),
    [navigation],
  );

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
      <Stack.Screen name="start" options={{ animation: 'fade' }} />
      <Stack.Screen name="tag" options={{ animation: 'slide_from_bottom' }} />
    </Stack>
  );
}
