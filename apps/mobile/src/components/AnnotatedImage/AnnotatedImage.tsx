import type { CapturedPhoto } from '@tiedown/domain';

import { AnnotationLayer } from '@/components/AnnotationLayer';
import { StoredImage, type StoredImageProps } from '@/components/StoredImage';

interface AnnotatedImageProps extends Pick<StoredImageProps, 'size'> {
  photo: CapturedPhoto;
}

/** Fills its parent with a photo's flattened image, or else the original under its annotations. */
export function AnnotatedImage({ photo, size }: AnnotatedImageProps) {
  const original = (
    <StoredImage fileId={photo.id} size={size}>
      {photo.annotationJson && (
        <AnnotationLayer annotation={photo.annotationJson} isCropped={size === 'thumbnail'} />
      )}
    </StoredImage>
  );

  return photo.flattenedFileId ? (
    <StoredImage fileId={photo.flattenedFileId} size={size} fallback={original} />
  ) : (
    original
  );
}
