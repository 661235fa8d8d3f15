import { fastify } from 'fastify';

import { startSmtpListener } from '../testing/server/smtpListener';
import { renderInboxPage } from './renderInboxPage';
import { toEmailMessage } from './toEmailMessage';
import type { InboxMessage, ReceivedMessage } from './types';

/** Receives the server's email by SMTP and its SMS by Kannel's `sendsms` interface, on loopback. */
export async function startInbox(port = 0) {
  const messages: InboxMessage[] = [];

  function addMessage(message: ReceivedMessage) {
    messages.push({ ...message, id: messages.length, receivedAt: new Date().toISOString() });
  }

  const app = fastify({ forceCloseConnections: true });

  app.get<{ Querystring: { id?: string } }>('/', ({ query }, reply) => {
    const selectedMessage = messages[Number(query.id)] ?? messages.at(-1);

    return reply.type('text/html; charset=utf-8').send(renderInboxPage(messages, selectedMessage));
  });

  app.get<{ Querystring: { to: string } }>('/messages', ({ query }) =>
    messages.filter(({ to }) => to === query.to),
  );

  app.get('/messages/count', () => messages.length);

  app.get<{ Querystring: { to: string; text: string } }>('/cgi-bin/sendsms', ({ query }, reply) => {
    const { to, text } = query;
    addMessage({ channel: 'sms', to, text, subject: null, html: null, attachments: [] });

    return reply.code(202).send('0: Accepted for delivery');
  });

  const url = await app.listen({ host: '127.0.0.1', port });
  const smtpListener = await startSmtpListener((mail, to) => addMessage(toEmailMessage(mail, to)));

  return {
    url,
    smtpUrl: smtpListener.url,
    smsGatewayUrl: `${url}/cgi-bin/sendsms`,
    close: async () => {
      await Promise.all([app.close(), smtpListener.close()]);
    },
  };
}
