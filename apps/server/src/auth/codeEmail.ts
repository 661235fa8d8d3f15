import { CODE_LIFETIME_MINUTES } from '@tiedown/domain';

import type { Mail } from '../mail/mailer';
import { renderEmail } from '../mail/renderEmail';

export function buildCodeEmail(email: string, code: string): Mail {
  return {
    to: email,
    // Mail servers log subjects, so the code is in the body only.
    subject: 'Your Tiedown code',
    ...renderEmail({
      heading: 'Your one-time code',
      blocks: [
        { type: 'code', text: code },
        {
          type: 'paragraph',
          text: `Enter this code in the Tiedown app. It works once and expires in ${CODE_LIFETIME_MINUTES} minutes. Never share it, not even with your dispatcher.`,
        },
      ],
      footer: 'If you did not ask for a code, you can ignore this email.',
    }),
  };
}
