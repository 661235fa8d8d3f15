import type { CapturedPhoto, PhotoAngle } from '@tiedown/domain';

/** The photos of a form that is not saved yet. */
export interface PhotoList {
  photos: CapturedPhoto[];
  maxCount: number;
  /** The angles that the camera asks for, in order. None is mandatory. */
  angles: readonly PhotoAngle[];
  canAnnotate: boolean;
  addPhoto: (photo: CapturedPhoto) => void;
  updatePhoto: (photoId: string, changes: Partial<CapturedPhoto>) => void;
  removePhoto: (photoId: string) => void;
}

export function hasAngle(photos: CapturedPhoto[], angle: PhotoAngle): boolean {
  return photos.some((photo) => photo.angle === angle);
}

/** Returns the first missing angle after `angle`. One that the driver skipped stays skipped. */
export function findNextAngle(
  { photos, angles }: PhotoList,
  angle: PhotoAngle | null,
): PhotoAngle | null {
  const laterAngles = angle ? angles.slice(angles.indexOf(angle) + 1) : [];

  return laterAngles.find((laterAngle) => !hasAngle(photos, laterAngle)) ?? null;
}

/** Returns the photo fields of a payload. An annotation without shapes is left out. */
export function buildPhotoFields(photos: CapturedPhoto[]) {
  return {
    photoIds: photos.map(({ id }) => id),
    photos: photos.map((photo) =>
      photo.annotationJson?.shapes.length ? photo : { ...photo, annotationJson: null },
    ),
  };
}
