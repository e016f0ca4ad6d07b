import type { Session } from '@kapitaso/contract/accounts';

import { createDeviceStore } from './deviceStore';

export interface DeviceSession extends Session {
  isAnonymous: boolean;
}

interface SessionState {
  /** `started` needs no `session` yet: Start works offline, and the first write fetches one. */
  stage: 'new' | 'started' | 'expired';
  session: DeviceSession | null;
}

export const useSessionStore = createDeviceStore<SessionState>({
  name: 'session',
  version: 1,
  initial: { stage: 'new', session: null },
});

export const currentToken = (): string | undefined => useSessionStore.getState().session?.token;

export const useIsSignedIn = (): boolean =>
  useSessionStore(({ session }) => session?.isAnonymous === false);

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
