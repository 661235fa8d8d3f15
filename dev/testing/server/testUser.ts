import type { PullResponse, PushResponse, User } from '@tiedown/domain';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';

import { buildUploadForm, type Upload } from '../../api/buildUploadForm';

export type TestUser = ReturnType<typeof createTestUser>;

function assertSuccess(response: LightMyRequestResponse): LightMyRequestResponse {
  if (response.statusCode >= 300) throw new Error(`HTTP ${response.statusCode}: ${response.body}`);

  return response;
}

/** Returns `user` with functions that call the server under the user's session. */
export function createTestUser(app: FastifyInstance, user: User, token: string) {
  function sendRequest(method: InjectOptions['method'], url: string, payload?: object) {
    return app.inject({ method, url, payload, headers: { authorization: `Bearer ${token}` } });
  }

  async function pushItems(items: object[]) {
    const response = await sendRequest('POST', '/sync/push', { items });

    return assertSuccess(response).json<PushResponse>().results;
  }

  /** Pushes `items`, and throws if any is rejected. */
  async function applyItems(items: object[]): Promise<void> {
    const rejected = (await pushItems(items)).find((result) => result.status === 'rejected');
    if (rejected) throw new Error(`${rejected.error.code}: ${rejected.error.message}`);
  }

  async function pullChanges(since?: string) {
    const response = await sendRequest('GET', since ? `/sync/pull?since=${since}` : '/sync/pull');

    return assertSuccess(response).json<PullResponse>();
  }

  async function pullMove(moveId: string) {
    const move = (await pullChanges()).moves.find(({ id }) => id === moveId);
    if (!move) throw new Error(`move ${moveId} is not on the first page of user ${user.id}`);

    return move;
  }

  function uploadFile(upload: Upload) {
    return sendRequest('POST', '/files', buildUploadForm(upload));
  }

  return { ...user, token, sendRequest, pushItems, applyItems, pullChanges, pullMove, uploadFile };
}
