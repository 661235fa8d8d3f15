import { randomBytes } from 'node:crypto';

import { takeCode } from './oneTimeCodes';
import type { TestServer } from './testServer';

/** Creates a signed-out client. It injects requests with its own address, for its own rate limits. */
export function createAnonymousClient(
  { app, smtp }: Pick<TestServer, 'app' | 'smtp'>,
  remoteAddress = `10.${randomBytes(3).join('.')}`,
) {
  function sendPost(url: string, payload: object) {
    return app.inject({ method: 'POST', url, payload, remoteAddress });
  }

  async function requestCode(email: string): Promise<string> {
    await sendPost('/auth/code/request', { email });

    return takeCode(smtp, email);
  }

  return {
    sendPost,
    requestCode,

    signInWithPassword: (email: string, password: string) =>
      sendPost('/auth/login', { email, password }),

    signInWithCode: async (email: string) =>
      sendPost('/auth/code/verify', { email, code: await requestCode(email) }),
  };
}
