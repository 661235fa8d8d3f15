import type { TestUser } from '../server/testUser';

export async function downloadDocument(user: TestUser, { id }: { id: string }): Promise<Buffer> {
  return (await user.sendRequest('GET', `/documents/${id}`)).rawPayload;
}
