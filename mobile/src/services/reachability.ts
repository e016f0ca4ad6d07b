import { backoffMs } from '@/domain/backoff';
import { Unreachable } from '@/domain/failures';
import { onForegroundChange } from '@/platform/foreground';
import { onNetworkChange } from '@/platform/network';
import { useConnection } from '@/stores/connection';

import { exchange } from './http';

/** While offline, keeps asking the server until it answers. Returns a function that stops it. */
export function watchReachability(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function probeLater(): void {
    clearTimeout(timer);
    timer = setTimeout(probe, backoffMs(failures++));
  }

  function probe(): void {
    exchange({ url: '/health' }).catch(
      (error: unknown) => error instanceof Unreachable && probeLater(),
    );
  }

  // The count is forgotten only after a quiet spell, so that a flapping line is not hammered.
  function forgetFailuresLater(): void {
    clearTimeout(timer);
    timer = setTimeout(() => (failures = 0), backoffMs(Infinity));
  }

  const stops = [
    useConnection.subscribe(({ online }) => (online ? forgetFailuresLater() : probeLater())),
    onNetworkChange(probe),
    onForegroundChange((inForeground) => inForeground && probe()),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}
