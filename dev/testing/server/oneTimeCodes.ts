import { randomBytes } from 'node:crypto';

import snakeCase from 'lodash/snakeCase.js';

import type { SmtpListener } from './smtpListener';

export const CODE_LINE_PATTERN = /^\d{6}$/m;

/** Rate limits count per address, so each test uses its own. */
export function createUniqueEmail(displayName = 'Nia Brooks'): string {
  return `${snakeCase(displayName)}.${randomBytes(4).toString('hex')}@example.com`;
}

/** Waits for the next one-time code that is mailed to `email`, and skips any other mail. */
export async function takeCode(smtp: SmtpListener, email: string): Promise<string> {
  const mail = await smtp.takeMail(email);

  return mail.text?.match(CODE_LINE_PATTERN)?.[0] ?? takeCode(smtp, email);
}

export function buildWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}
