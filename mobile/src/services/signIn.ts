import type { LinkOwner, Session, SignInProof } from '@kapitaso/contract/accounts';
import type { Language } from '@kapitaso/contract/vocabulary';

import { isRefusal } from '@/domain/failures';
import { changeSession, currentToken, keepSession } from '@/stores/session';
import { forgetSentMail, noteMailSent } from '@/stores/signInProgress';

import { exchange } from './http';

export async function requestSignInMail(email: string, language: Language): Promise<void> {
  await exchange({ method: 'POST', url: '/auth/magic-link', data: { email, language } });
  noteMailSent(email);
}

export const fetchLinkOwner = (token: string): Promise<LinkOwner> =>
  exchange({ method: 'POST', url: '/auth/link', data: { token } });

/** The device's token goes along, so that an anonymous user's records join the account. */
export function presentProof(proof: SignInProof): Promise<void> {
  const request = { method: 'POST', url: '/auth/verify', data: proof };
  return changeSession(async () => {
    const session = await exchange<Session>(request, currentToken()).catch((error: unknown) => {
      // A token that has ended has no records to bring, and must not keep its user out.
      if (isRefusal(error, 'unauthorized')) return exchange<Session>(request);
      throw error;
    });
    keepSession({ ...session, isAnonymous: false });
    forgetSentMail();
  });
}
