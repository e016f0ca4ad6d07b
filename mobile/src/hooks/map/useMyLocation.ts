import type { Point } from '@kapitaso/contract/geo';
import { useRef, useState } from 'react';

import { takeFix, type NoFix } from '@/platform/location';

interface MyLocation {
  locating: boolean;
  problem: NoFix | null;
  locate: () => void;
  /** Clears the problem, and ignores a fix that is still on its way. */
  dismiss: () => void;
}

/** Reads the position once for each call of `locate`, and at no other time. */
export function useMyLocation(onFix: (point: Point) => void): MyLocation {
  const [state, setState] = useState<NoFix | 'locating' | null>(null);
  const wanted = useRef(false);

  async function locate(): Promise<void> {
    wanted.current = true;
    setState('locating');
    const fix = await takeFix();
    if (!wanted.current) return;
    setState(fix.status === 'ready' ? null : fix.status);
    if (fix.status === 'ready') onFix(fix.point);
  }

  return {
    locating: state === 'locating',
    problem: state === 'locating' ? null : state,
    locate,
    dismiss: () => {
      wanted.current = false;
      setState(null);
    },
  };
}
