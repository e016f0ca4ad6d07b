import type { Session } from '@kapitaso/contract/accounts';
import { SECOND_MS } from '@kapitaso/contract/limits';

import { createDeviceStore } from './deviceStore';

interface DeviceSession extends Session {
  isAnonymous: boolean;
}

interface SessionState {
  /** `started` needs no `session` yet: Start works offline, and the first write fetches one. */
  stage: 'new' | 'started' | 'expired';
  session: DeviceSession | null;
  /** Set while a request that ends the session is under way, in this browser tab or another. */
  changingUntil: number;
}

export const useSessionStore = createDeviceStore<SessionState>({
  name: 'session',
  version: 1,
  initial: { stage: 'new', session: null, changingUntil: 0 },
});

export const currentToken = (): string | undefined => useSessionStore.getState().session?.token;

export const isSignedIn = ({ session } = useSessionStore.getState()): boolean =>
  session?.isAnonymous === false;

export const useIsSignedIn = (): boolean => useSessionStore(isSignedIn);

export const useHasSession = (): boolean => useSessionStore(({ session }) => session !== null);

export function markStarted(): void {
  useSessionStore.setState({ stage: 'started' });
}

export function keepSession(session: DeviceSession): void {
  useSessionStore.setState({ stage: 'started', session });
}

/** Leads back to Start. The outbox and everything private stay. */
export function dropSession(stage: 'new' | 'expired'): void {
  useSessionStore.setState({ stage, session: null });
}

/** Longer than any request lasts, in case the app is closed halfway through one. */
const LONGEST_CHANGE_MS = 30 * SECOND_MS;

/** Wraps signing in or out: the server ends the old token before the device hears of it. */
export async function changeSession(change: () => Promise<void>): Promise<void> {
  useSessionStore.setState({ changingUntil: Date.now() + LONGEST_CHANGE_MS });
  await change().finally(() => useSessionStore.setState({ changingUntil: 0 }));
}

/** Resolves once no change of session is under way. */
export async function sessionSettled(): Promise<void> {
  const remainingMs = useSessionStore.getState().changingUntil - Date.now();
  if (remainingMs <= 0) return;
  await new Promise<void>((resolve) => {
    const timer = setTimeout(finish, Math.min(remainingMs, LONGEST_CHANGE_MS));
    const unsubscribe = useSessionStore.subscribe((state) => state.changingUntil === 0 && finish());
    function finish(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
