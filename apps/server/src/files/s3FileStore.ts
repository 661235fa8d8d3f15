import { hash } from 'node:crypto';

import type { Config } from '../config';
import { ApiError } from '../errors';
import type { FileStore } from './fileStore';

const CONNECTION_TIMEOUT_MS = 5_000;
const INACTIVITY_TIMEOUT_MS = 30_000;

function buildUnavailableError(cause: unknown): ApiError {
  return new ApiError('unavailable', 'the file store failed', { cause });
}

/** Opens a store on an existing bucket. The SDK is large, so only this function loads it. */
export async function openS3FileStore(config: NonNullable<Config['s3']>): Promise<FileStore> {
  const { GetObjectCommand, NoSuchKey, PutObjectCommand, S3Client } =
    await import('@aws-sdk/client-s3');
  const { bucket, endpoint, region, credentials } = config;

  // If `credentials`, `region` or `defaultsMode` is absent, the SDK can ask EC2's metadata address.
  const client = new S3Client({
    endpoint,
    credentials,
    region,
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Some S3-compatible servers refuse the SDK's default CRC32, so writes carry Content-MD5.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: INACTIVITY_TIMEOUT_MS,
    },
  });

  return {
    async writeFile(key, content) {
      const command = new PutObjectCommand({
        Bucket: bucket,
        Key: key,
        Body: content,
        ContentMD5: hash('md5', content, 'base64'),
      });

      try {
        await client.send(command);
      } catch (error) {
        throw buildUnavailableError(error);
      }
    },

    async readFile(key) {
      const command = new GetObjectCommand({ Bucket: bucket, Key: key });

      try {
        const { Body: body } = await client.send(command);
        return body && Buffer.from(await body.transformToByteArray());
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw buildUnavailableError(error);
      }
    },
  };
}
