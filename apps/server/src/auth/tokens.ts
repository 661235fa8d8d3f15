import { hash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function createToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** A token has 256 random bits, so a fast hash without a salt protects it. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
