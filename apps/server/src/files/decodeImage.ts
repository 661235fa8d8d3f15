import { MAX_IMAGE_PIXEL_COUNT } from '@tiedown/domain';
import pLimit from 'p-limit';
import sharp from 'sharp';

import { ApiError } from '../errors';
import type { ImageContentType } from './fileRepository';

export const THUMBNAIL_EDGE_PX = 480;

const JPEG_SIGNATURE = 'ffd8ff';
const PNG_SIGNATURE = '89504e470d0a1a0a';

// sharp runs on libuv's threads, which file I/O and compression also need.
const limitDecoding = pLimit(2);

/** Checks the signature, so that no decoder of another format ever reads an upload. */
function detectContentType(content: Buffer): ImageContentType {
  const header = content.toString('hex', 0, 8);
  if (header.startsWith(JPEG_SIGNATURE)) return 'image/jpeg';
  if (header.startsWith(PNG_SIGNATURE)) return 'image/png';

  throw new ApiError('unsupported_media_type', 'file must be a JPEG or PNG image');
}

async function createThumbnail(content: Buffer): Promise<Buffer> {
  // The default, `warning`, also refuses the harmless irregularities of some phones' JPEGs.
  return sharp(content, { failOn: 'error', limitInputPixels: MAX_IMAGE_PIXEL_COUNT })
    .autoOrient()
    .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

/** Validates an upload by decoding it into its JPEG thumbnail. */
export async function decodeImage(content: Buffer) {
  const contentType = detectContentType(content);

  try {
    return { contentType, thumbnail: await limitDecoding(createThumbnail, content) };
  } catch (error) {
    const message = `file must be a complete image of at most ${MAX_IMAGE_PIXEL_COUNT} pixels`;
    throw new ApiError('invalid_image', message, { cause: error });
  }
}
