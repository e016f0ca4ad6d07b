import { SECOND_MS } from '@kapitaso/contract/limits';

import type { Mailer } from './mailer';

const PATIENCE_MS = 15 * SECOND_MS;

export function createSmtpMailer(url: string, from: string): Mailer {
  return {
    async send(mail) {
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url,
        connectionTimeout: PATIENCE_MS,
        greetingTimeout: PATIENCE_MS,
        socketTimeout: PATIENCE_MS,
      });
      await transport.sendMail({ from, ...mail });
    },
  };
}
