import {
  type LocationPing,
  type Move,
  type OutboxItem,
  type PullResponse,
  pullResponseSchema,
  pushResponseSchema,
  type TrackingMode,
  type User,
} from '@tiedown/domain';
import axios from 'axios';
import FormData from 'form-data';

import type { Upload } from './buildUploadForm';

export type SignedInUser = User & { token: string };
export type ApiUser = ReturnType<typeof createApiUser>;

/** Acts as `user` over HTTP, as that user's phone would. */
export function createApiUser(apiUrl: string, user: SignedInUser) {
  const api = axios.create({
    adapter: 'http',
    baseURL: apiUrl,
    headers: { Authorization: `Bearer ${user.token}` },
  });

  /** Pulls from the start, and joins the moves and messages of all pages. */
  async function pullChanges(since?: string): Promise<PullResponse> {
    const { data } = await api.get<unknown>('/sync/pull', { params: { since } });
    const page = pullResponseSchema.parse(data);
    if (!page.hasMore) return page;

    const rest = await pullChanges(page.cursor);

    return {
      ...page,
      moves: [...page.moves, ...rest.moves],
      messages: [...page.messages, ...rest.messages],
    };
  }

  return {
    ...user,
    api,
    pullChanges,

    /** @throws {Error} If the server rejects an item. */
    async applyItems(items: OutboxItem[]): Promise<void> {
      const { data } = await api.post<unknown>('/sync/push', { items });
      const { results } = pushResponseSchema.parse(data);

      const rejection = results.find(({ status }) => status === 'rejected');
      if (rejection) throw new Error(`The server rejected an item: ${JSON.stringify(rejection)}`);
    },

    async getMove(moveId: string): Promise<Move> {
      const { moves } = await pullChanges();
      const move = moves.findLast(({ id }) => id === moveId);
      if (!move) throw new Error(`moveId ${moveId} is not visible to ${user.email}`);

      return move;
    },

    async uploadFile({ id, moveId, content }: Upload) {
      const form = new FormData();
      form.append('id', id);
      form.append('moveId', moveId);
      form.append('file', content, id);

      await api.post('/files', form);
    },

    async downloadFile(id: string): Promise<Buffer> {
      return (await api.get<Buffer>(`/files/${id}`, { responseType: 'arraybuffer' })).data;
    },

    async sendPings(pings: LocationPing[], trackingMode: TrackingMode = 'background') {
      await api.post('/locations', { trackingMode, pings });
    },
  };
}
