import fs from 'node:fs';
import { parseEnv } from 'node:util';

import { expect, test } from 'vitest';

import { loadConfig } from './config';

const DATABASE_URL = 'postgres://tiedown:secret@localhost/tiedown';

test.each([
  ['listens on loopback', { host: '127.0.0.1' }],
  ['allows no sign-up', { signupAllowedEmails: [] }],
  ['trusts no proxy', { trustedProxies: [] }],
])('%s by default', (_, expectedConfig) => {
  expect(loadConfig({ DATABASE_URL })).toMatchObject(expectedConfig);
});

test('has the defaults that .env.example shows', () => {
  const example = parseEnv(fs.readFileSync('.env.example', 'utf8'));

  expect(loadConfig({ ...example, DATABASE_URL })).toEqual(loadConfig({ DATABASE_URL }));
});

test('normalises the list of sign-up addresses', () => {
  const config = loadConfig({ DATABASE_URL, SIGNUP_ALLOWED_EMAILS: 'Ann@Example.com, *' });

  expect(config.signupAllowedEmails).toEqual(['ann@example.com', '*']);
});

test('names a missing variable', () => {
  expect(() => loadConfig({})).toThrow('Invalid configuration: DATABASE_URL: is required');
});

test('requires every S3 variable once one is set', () => {
  expect(() => loadConfig({ DATABASE_URL, S3_BUCKET: 'images' })).toThrow(
    /S3_ENDPOINT: is required.*S3_ACCESS_KEY_ID.*S3_SECRET_ACCESS_KEY/,
  );
});

test.each([
  ['DATABASE_URL', 'mysql://tiedown:secret@localhost/tiedown'],
  ['PORT', 'eighty'],
  ['SMTP_URL', 'mail.example.com'],
  ['SIGNUP_ALLOWED_EMAILS', 'everyone'],
  ['TRUST_PROXY', 'true'],
])('names a malformed %s in one line, without its value', (name, value) => {
  const loadMalformedConfig = () => loadConfig({ DATABASE_URL, [name]: value });

  expect(loadMalformedConfig).toThrow(new RegExp(`^Invalid configuration: ${name}.*$`));
  expect(loadMalformedConfig).not.toThrow(value);
});
