import path from 'node:path';

import { emailSchema, formatIssues } from '@tiedown/domain';
import pickBy from 'lodash/pickBy.js';
import { z } from 'zod';

function buildUrlSchema(protocols: string[]) {
  const protocol = new RegExp(`^(${protocols.join('|')})$`);
  const formatMessage = `must be a URL with the scheme ${protocols.join(' or ')}`;

  return z.url({ protocol, error: ({ input }) => (input ? formatMessage : 'is required') });
}

function buildListSchema(entrySchema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(entrySchema))
    .default([]);
}

const allowedEmailSchema = z.union([z.literal('*'), emailSchema], 'must be an email address or *');
const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be an IP address or a CIDR range',
);

const environmentSchema = z.object({
  DATABASE_URL: buildUrlSchema(['postgres', 'postgresql']),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: buildUrlSchema(['http', 'https']).optional(),
  DATA_DIRECTORY: z.string().default('data'),
  SMTP_URL: buildUrlSchema(['smtp', 'smtps']).default('smtp://localhost:25'),
  MAIL_FROM: z.string().includes('@').default('Tiedown <tiedown@localhost>'),
  SMS_GATEWAY_URL: buildUrlSchema(['http', 'https']).optional(),
  SIGNUP_ALLOWED_EMAILS: buildListSchema(allowedEmailSchema),
  TRUST_PROXY: buildListSchema(proxyAddressSchema),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

const s3EnvironmentSchema = z.object({
  S3_ENDPOINT: buildUrlSchema(['http', 'https']),
  S3_BUCKET: z.string('is required'),
  S3_ACCESS_KEY_ID: z.string('is required'),
  S3_SECRET_ACCESS_KEY: z.string('is required'),
  S3_REGION: z.string().default('us-east-1'),
});

type Environment = Record<string, string | undefined>;

function parseVariables<Variables>(schema: z.ZodType<Variables>, environment: Environment) {
  // An empty variable, as `.env.example` has them, counts as unset.
  const { data: variables, error } = schema.safeParse(pickBy(environment));
  if (error) throw new Error(`Invalid configuration: ${formatIssues(error.issues)}`);

  return variables;
}

/** One S3 variable makes the others required, so that a typo never sends images to the disk. */
function loadS3Config(environment: Environment) {
  const isConfigured = s3EnvironmentSchema.keyof().options.some((name) => environment[name]);
  if (!isConfigured) return undefined;

  const variables = parseVariables(s3EnvironmentSchema, environment);

  return {
    endpoint: variables.S3_ENDPOINT,
    bucket: variables.S3_BUCKET,
    region: variables.S3_REGION,
    credentials: {
      accessKeyId: variables.S3_ACCESS_KEY_ID,
      secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
    },
  };
}

/** @throws {Error} With one line that names each missing or malformed variable. */
export function loadConfig(environment: Environment) {
  const variables = parseVariables(environmentSchema, environment);

  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    /** Without a trailing slash. */
    publicUrl: (variables.PUBLIC_URL ?? `http://localhost:${variables.PORT}`).replace(/\/$/, ''),
    dataDirectory: path.resolve(variables.DATA_DIRECTORY),
    /** Undefined if images are stored in `dataDirectory`. */
    s3: loadS3Config(environment),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    smsGatewayUrl: variables.SMS_GATEWAY_URL,
    /** Lower-case addresses. The entry `*` allows every address. */
    signupAllowedEmails: variables.SIGNUP_ALLOWED_EMAILS,
    trustedProxies: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
  };
}

export type Config = ReturnType<typeof loadConfig>;
