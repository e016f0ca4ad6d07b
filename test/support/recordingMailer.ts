import type { Mail, Mailer } from '@kapitaso/server/mail/mailer';

/** Keeps mail in memory, oldest first. */
export class RecordingMailer implements Mailer {
  readonly sent: Mail[] = [];
  /** While set, it refuses mail, as a server that is down would. */
  isDown = false;

  constructor(private readonly onMail?: (mail: Mail) => void) {}

  async send(mail: Mail): Promise<void> {
    if (this.isDown) throw new Error(`The mail server refused <${mail.to}>.`);
    this.sent.push(mail);
    this.onMail?.(mail);
  }

  /** What the newest sign-in mail to this address holds. */
  signInFor(email: string): SignInSecrets {
    const secrets = this.sent
      .filter(({ to }) => to === email)
      .map(readSignIn)
      .findLast(Boolean);
    if (!secrets) throw new Error(`No sign-in mail has gone to ${email}.`);
    return secrets;
  }
}

export interface SignInSecrets {
  link: string;
  token: string;
  code: string;
}

export function readSignIn({ text }: Pick<Mail, 'text'>): SignInSecrets | null {
  const [link, token] = /^\S+token=(\w+)$/m.exec(text) ?? [];
  const [code] = /^\d{6}$/m.exec(text) ?? [];
  return link && token && code ? { link, token, code } : null;
}
