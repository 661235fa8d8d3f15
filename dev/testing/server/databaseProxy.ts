import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';

import type { Database } from '@tiedown/server/src/database/database';
import { sql } from 'kysely';

const APPLICATION_NAME = 'proxied';
const DEFAULT_POSTGRES_PORT = 5432;

/** Starts a TCP proxy that models a restart of PostgreSQL for the clients of its `url` alone. */
export async function startDatabaseProxy(target: { databaseUrl: string; database: Database }) {
  const { hostname, port } = new URL(target.databaseUrl);
  const clientSockets = new Set<net.Socket>();
  let isAvailable = true;

  const server = net.createServer({ noDelay: true }, (clientSocket) => {
    if (!isAvailable) {
      clientSocket.resetAndDestroy();
      return;
    }

    const targetSocket = net.connect(Number(port) || DEFAULT_POSTGRES_PORT, hostname).setNoDelay();
    clientSockets.add(clientSocket);
    pipeline(clientSocket, targetSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(target.databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  url.searchParams.set('application_name', APPLICATION_NAME);

  function cutConnections(): void {
    for (const clientSocket of clientSockets) clientSocket.destroy();
  }

  return {
    url: url.href,

    /** A `shutdown` sends each client PostgreSQL's FATAL message. A `crash` sends nothing. */
    async startOutage(cause: 'shutdown' | 'crash'): Promise<void> {
      isAvailable = false;
      if (cause === 'crash') cutConnections();

      await sql`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = ${APPLICATION_NAME}
      `.execute(target.database);
    },

    endOutage(): void {
      isAvailable = true;
    },

    close(): void {
      server.close();
      cutConnections();
    },
  };
}
