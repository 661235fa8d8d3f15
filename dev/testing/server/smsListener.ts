import { fastify } from 'fastify';

const ACCEPTED_STATUS = 202;

type SmsQuery = Record<string, string>;

/** Starts a stand-in for Kannel's `sendsms` interface on an ephemeral loopback port. */
export async function startSmsListener() {
  const acceptedQueries: SmsQuery[] = [];
  let status = ACCEPTED_STATUS;

  const app = fastify({ forceCloseConnections: true });
  app.get<{ Querystring: SmsQuery }>('/cgi-bin/sendsms', ({ query, url }, reply) => {
    if (status === ACCEPTED_STATUS) acceptedQueries.push({ ...query });

    // The body quotes the URL with its password, as a proxy's error page can.
    return reply.status(status).send(url);
  });

  return {
    url: `${await app.listen({ host: '127.0.0.1', port: 0 })}/cgi-bin/sendsms`,
    acceptedQueries,

    setStatus(value: number): void {
      status = value;
    },

    resetState(): void {
      status = ACCEPTED_STATUS;
      acceptedQueries.length = 0;
    },

    close: () => app.close(),
  };
}
