import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';

const CONNECTION_TIMEOUT_MS = 8_000;
const INACTIVITY_TIMEOUT_MS = 60_000;

export function createSmtpMailer(smtpUrl: string, mailFrom: string): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      greetingTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: INACTIVITY_TIMEOUT_MS,
    },
    { from: mailFrom },
  );

  return {
    async sendMail({ to, ...content }) {
      // An address object is never parsed as a list of recipients.
      await transport.sendMail({ ...content, to: { name: '', address: to } });
    },
  };
}
