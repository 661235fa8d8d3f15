import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAIL_TIMEOUT_MS = 20_000;

export type SmtpListener = Awaited<ReturnType<typeof startSmtpListener>>;

/**
 * Starts an SMTP server on an ephemeral loopback port, which keeps the mail that it receives. It
 * refuses recipients under the top-level domain `.invalid`.
 */
export async function startSmtpListener(onMail?: (mail: ParsedMail, recipient: string) => void) {
  const deliveries: { recipient: string; mail: ParsedMail }[] = [];
  const emitter = new EventEmitter();
  let isAvailable = true;

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(_session, callback) {
      const isStalled = emitter.emit('stall');
      if (!isStalled) callback(isAvailable ? null : new Error('Unavailable'));
    },
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith('.invalid') ? new Error('No such mailbox') : null);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((mail) => {
        deliveries.push(...envelope.rcptTo.map(({ address }) => ({ recipient: address, mail })));
        for (const { address } of envelope.rcptTo) onMail?.(mail, address);
        emitter.emit('mail');
        callback();
      }, callback);
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,

    /** Lists the mail to `address` that `takeMail` has not removed. */
    listMail: (address: string): ParsedMail[] =>
      deliveries.filter(({ recipient }) => recipient === address).map(({ mail }) => mail),

    /** Waits for a mail to `address`, then removes and returns the oldest one. */
    async takeMail(address: string): Promise<ParsedMail> {
      const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);

      for (;;) {
        const delivery = deliveries.find(({ recipient }) => recipient === address);
        if (delivery) {
          deliveries.splice(deliveries.indexOf(delivery), 1);
          return delivery.mail;
        }

        await once(emitter, 'mail', { signal });
      }
    },

    /** While unavailable, the listener refuses every connection. */
    setAvailable(value: boolean): void {
      isAvailable = value;
    },

    /** Never greets the next client, and resolves once it has connected. */
    stallNextConnection: () => once(emitter, 'stall'),

    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
