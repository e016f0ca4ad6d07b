import { MINUTE_MS } from '@kapitaso/contract/limits';
import { manilaDate } from '@kapitaso/contract/manila';
import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { timeWords, type TimeWords } from '@/i18n/timeWords';
import { useServerClock } from '@/stores/serverClock';

const TICK_MS = MINUTE_MS / 2;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

const currentTick = (): number => Math.ceil(Date.now() / TICK_MS);

/** The time, to within half a minute, kept current. */
export function useNow(): Date {
  const tick = useSyncExternalStore(subscribe, currentTick);
  return useMemo(() => new Date(tick * TICK_MS - 1), [tick]);
}

/** For measuring against the server's times, on a phone whose own clock may be wrong. */
export function useServerNow(): Date {
  const now = useNow();
  const { aheadMs } = useServerClock();
  return useMemo(() => new Date(+now + aheadMs), [now, aheadMs]);
}

export function useIsManilaToday(instantMs: number): boolean {
  // `useNow` runs up to one tick ahead.
  return manilaDate(new Date(instantMs + TICK_MS)) >= manilaDate(useNow());
}

export function useTimeWords(): TimeWords {
  const { t } = useTranslation();
  const now = useNow();
  const { aheadMs } = useServerClock();
  return useMemo(() => timeWords(t, now, aheadMs), [t, now, aheadMs]);
}
