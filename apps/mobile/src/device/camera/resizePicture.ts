import { MAX_PHOTO_EDGE_PX } from '@tiedown/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Picture } from './types';

const JPEG_QUALITY = 0.8;

/** Writes a copy of the image at `uri` whose longer edge is at most `MAX_PHOTO_EDGE_PX`. */
export async function resizePicture(uri: string): Promise<Picture> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size has the EXIF orientation applied, which the camera's own size may not.
  const original = await context.renderAsync();

  const longerEdge = original.width >= original.height ? 'width' : 'height';
  context.resize({ [longerEdge]: Math.min(original[longerEdge], MAX_PHOTO_EDGE_PX) });
  const resized = await context.renderAsync();
  const picture = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  // A decoded photo holds about 50 MB, too much to leave to the garbage collector.
  for (const sharedObject of [original, resized, context]) sharedObject.release();

  return picture;
}
