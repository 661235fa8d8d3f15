import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// Argon2 runs on libuv's threads, which file I/O shares.
const limitConcurrency = pLimit(2);

/** Hashes a password or a one-time code with Argon2id, at the library's OWASP parameters. */
export function hashSecret(secret: string): Promise<string> {
  // Keyboards differ in how they compose accented letters.
  return limitConcurrency(() => hash(secret.normalize('NFKC')));
}

/** Takes equally long without a `secretHash`, so that response time reveals no account. */
export async function verifySecret(secret: string, secretHash?: string | null): Promise<boolean> {
  if (!secretHash) {
    await hashSecret(secret);
    return false;
  }

  return limitConcurrency(() => verify(secretHash, secret.normalize('NFKC')));
}
