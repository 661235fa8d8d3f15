import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { ReceivedMessage } from './types';

function toMessage(mail: ParsedMail, to: string): ReceivedMessage {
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

/** Accepts all mail on an ephemeral loopback port, and calls `onMessage` once per recipient. */
export async function startSmtpListener(onMessage: (message: ReceivedMessage) => void) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((mail) => {
        for (const { address } of envelope.rcptTo) onMessage(toMessage(mail, address));
        callback();
      }, callback);
    },
  });

  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
