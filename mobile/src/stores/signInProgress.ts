import { SIGN_IN_RULES } from '@kapitaso/contract/limits';

import { createDeviceStore } from './deviceStore';

export interface SentMail {
  email: string;
  sentAt: number;
}

interface SignInProgress {
  mail: SentMail | null;
  /** The screen that asked, for as long as the sign-in screen is open. */
  returnTo: string | null;
}

/** Kept on the device, since a cheap phone ends the app while its user reads their mail. */
export const useSignInProgress = createDeviceStore<SignInProgress>({
  name: 'signInProgress',
  version: 1,
  initial: { mail: null, returnTo: null },
});

export function noteMailSent(email: string): void {
  useSignInProgress.setState(({ returnTo }) => ({
    mail: { email, sentAt: Date.now() },
    returnTo: returnTo ?? '/',
  }));
}

export function forgetSentMail(): void {
  useSignInProgress.setState({ mail: null });
}

export const isStillGood = (mail: SentMail | null): boolean =>
  mail !== null && Date.now() - mail.sentAt < SIGN_IN_RULES.validMs;
