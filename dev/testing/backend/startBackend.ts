import type { OrganisationSettings } from '@tiedown/domain';
import { fastify } from 'fastify';

import { startInbox } from '../../inbox/startInbox';
import { seedDemoData } from '../../seed';
import { seedTrails } from '../../seed/demoFleet';
import { createPostgresSeedTarget } from '../../seed/postgresSeedTarget';
import { allowPreviewOrigin } from '../../start/allowPreviewOrigin';
import { createTestOrganisation, startTestServer, waitForJobs } from '../server';
import { cacheDefaultGraph } from '../server/shareDefaultGraphs';
import type { BackendUrls } from './backendClient';

/** Starts a test server, its inbox, and a control server that creates test data in it. */
export async function startBackend(previewUrl?: string) {
  const inbox = await startInbox();
  const server = await startTestServer({
    environment: { SMTP_URL: inbox.smtpUrl, SMS_GATEWAY_URL: inbox.smsGatewayUrl },
    configureApp: (app) => previewUrl && allowPreviewOrigin(app, previewUrl),
  });
  await cacheDefaultGraph();

  const controlServer = fastify({ forceCloseConnections: true });
  controlServer.post<{ Body: Partial<OrganisationSettings> }>('/organisations', ({ body }) =>
    createTestOrganisation(server, body),
  );
  controlServer.post('/demo-carrier', async (_request, reply) => {
    await seedDemoData(createPostgresSeedTarget(server));
    await waitForJobs(server);
    await seedTrails(server);

    return reply.code(204).send();
  });
  controlServer.post<{ Body: { id: string; closedAt: string } }>(
    '/closed-moves',
    async ({ body }, reply) => {
      await server.database
        .updateTable('moves')
        .set({ status: 'completed', closedAt: body.closedAt })
        .where('id', '=', body.id)
        .execute();

      return reply.code(204).send();
    },
  );
  const controlUrl = await controlServer.listen({ host: '127.0.0.1', port: 0 });

  const urls: BackendUrls = { apiUrl: server.url, inboxUrl: inbox.url, controlUrl };

  async function close(): Promise<void> {
    await controlServer.close();
    await server.close();
    await inbox.close();
  }

  return { urls, close };
}
