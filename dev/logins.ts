import { randomBytes } from 'node:crypto';

import type { Account, Session } from '@kapitaso/contract/accounts';
import { upsertModerator } from '@kapitaso/server/accounts/queries';
import { requestLink, signIn } from '@kapitaso/server/accounts/signIn';

import type { SignInSecrets } from '../test/support/recordingMailer';
import type { DevServer } from './server';

export interface TestLogin {
  label: string;
  about: string;
  email: string;
  role: Account['role'];
}

/** The one-click logins of the /dev page. */
export const TEST_LOGINS: TestLogin[] = [
  {
    label: 'Pet owner',
    about: 'Reports a pet missing, and gets its sightings',
    email: 'owner@kapitaso.test',
    role: 'user',
  },
  {
    label: 'Community carer',
    about: 'Follows dogs, and tags without a daily limit',
    email: 'carer@kapitaso.test',
    role: 'user',
  },
  {
    label: 'Moderator',
    about: 'Reviews reports, under Account',
    email: 'moderator@kapitaso.test',
    role: 'moderator',
  },
];

/** Has the server mail a real sign-in link, and takes it from the mailbox. */
export async function mailTestLink(
  dev: DevServer,
  { email, role }: Pick<TestLogin, 'email' | 'role'>,
): Promise<SignInSecrets> {
  if (role === 'moderator') await upsertModerator(dev.ctx.db, email, dev.clock.now());
  await requestLink(dev.ctx, null, { email });
  await dev.jobs.runDue();
  return dev.mailbox.signInFor(email);
}

export async function signInNewAccount(dev: DevServer, role: Account['role']): Promise<Session> {
  const email = `${role}-${randomBytes(6).toString('hex')}@kapitaso.test`;
  const { token } = await mailTestLink(dev, { email, role });
  return signIn(dev.ctx, null, { token });
}
