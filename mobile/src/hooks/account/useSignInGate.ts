import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { askForNotifications } from '@/platform/notifications/permission';
import { isSignedIn } from '@/stores/session';
import { isStillGood, useSignInProgress } from '@/stores/signInProgress';

export const SIGN_IN_REASONS = ['follow', 'reportMissing'] as const;
export type SignInReason = (typeof SIGN_IN_REASONS)[number];

// Not in the asking component, which may be remounted when signing in clears the cached replies.
let waitingAction: (() => void) | null = null;

// Each gated action leads to alerts, which makes it the moment to ask for notifications.
function proceed(action: () => void): void {
  action();
  askForNotifications().catch(console.warn);
}

/** Runs an action that needs an account: at once, or back on this screen after signing in. */
export function useSignInGate(): (reason: SignInReason, action: () => void) => void {
  const returnTo = usePathname();
  return (reason, action) => {
    if (isSignedIn()) return proceed(action);
    waitingAction = action;
    useSignInProgress.setState({ returnTo });
    router.navigate({ pathname: '/sign-in', params: { reason } });
  };
}

/** For the sign-in screen, once it has closed, whichever way that was. */
export function settleSignInGate(): void {
  const action = waitingAction;
  waitingAction = null;
  useSignInProgress.setState({ returnTo: null });
  if (action && isSignedIn()) proceed(action);
}

/** Reopens a sign-in that was waiting for its code when the app was ended. */
export function useSignInResumption(): void {
  const [launchPath] = useState(usePathname());
  useEffect(() => {
    const { mail, returnTo } = useSignInProgress.getState();
    if (launchPath !== '/' || !returnTo || !isStillGood(mail)) return;
    if (returnTo !== '/') router.navigate(returnTo);
    router.navigate('/sign-in');
  }, [launchPath]);
}
