export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects unless the mail was taken, so that the job which sent it tries again. */
  send(mail: Mail): Promise<void>;
}
