import type { ParsedMail } from 'mailparser';

import type { ReceivedMessage } from './types';

export function toEmailMessage(mail: ParsedMail, to: string): ReceivedMessage {
  return {
    channel: 'email',
    to,
    subject: mail.subject ?? null,
    text: mail.text ?? '',
    html: mail.html || null,
    attachments: mail.attachments
      .filter(({ related }) => !related)
      .map(({ filename, contentType, content }) => ({
        fileName: filename ?? 'attachment',
        contentType,
        base64: content.toString('base64'),
      })),
  };
}
