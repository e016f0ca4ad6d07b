import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { watchLive, type Interest, type LiveEvent } from '@/services/live';

/** Subscribes the socket to `interest` while the screen is in front. */
export function useLiveEvents(interest: Interest, onEvent: (event: LiveEvent) => void): void {
  const focused = useIsFocused();
  const listener = useEffectEvent(onEvent);
  const wanted = JSON.stringify(interest);
  useEffect(
    () =>
      focused ? watchLive(JSON.parse(wanted) as Interest, (event) => listener(event)) : undefined,
    [focused, wanted],
  );
}
