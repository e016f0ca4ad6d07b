import { MINUTE_MS } from '@kapitaso/contract/limits';

import { createDeviceStore } from './deviceStore';

/** More than a slow reply could account for. */
const TOLERANCE_MS = 2 * MINUTE_MS;

/** How far the server's clock is ahead of this phone's. Kept, for posts made with no signal. */
export const useServerClock = createDeviceStore({
  name: 'serverClock',
  version: 1,
  initial: { aheadMs: 0 },
});

export function noteServerTime(serverMs: number): void {
  const aheadMs = serverMs - Date.now();
  if (Math.abs(aheadMs - useServerClock.getState().aheadMs) > TOLERANCE_MS)
    useServerClock.setState({ aheadMs: Math.abs(aheadMs) > TOLERANCE_MS ? aheadMs : 0 });
}
