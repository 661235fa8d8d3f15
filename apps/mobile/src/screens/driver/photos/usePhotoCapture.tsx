import { type CapturedPhoto, MAX_PHOTO_COUNT, type PhotoAngle } from '@tiedown/domain';
import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { CameraOverlay } from './CameraOverlay';
import { PhotoOverlay } from './PhotoOverlay';
import type { PhotoList } from './photoList';

type PhotoCaptureOptions = Partial<Pick<PhotoList, 'maxCount' | 'angles' | 'canAnnotate'>>;

interface PhotoValues {
  photos: CapturedPhoto[];
}

type OpenView = { type: 'camera'; angle: PhotoAngle | null } | { type: 'photo'; index: number };

/** Runs the camera, the viewer and the annotation editor for the photos of a form. */
export function usePhotoCapture<Values extends PhotoValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { maxCount = MAX_PHOTO_COUNT, angles = [], canAnnotate = false }: PhotoCaptureOptions = {},
) {
  // TypeScript cannot resolve a field of generic form values, so the form is narrowed to that field.
  const { control, getValues, setValue } = form as unknown as UseFormReturn<PhotoValues>;
  const photos = useWatch({ control, name: 'photos' });
  const [openView, setOpenView] = useState<OpenView>();

  const closeView = () => setOpenView(undefined);
  // A picture or its position arrives several renders after the tap, when `photos` is stale.
  const getPhotos = () => getValues('photos');
  const setPhotos = (nextPhotos: CapturedPhoto[]) => setValue('photos', nextPhotos);

  const list: PhotoList = {
    photos,
    maxCount,
    angles,
    canAnnotate,
    addPhoto: (photo) => setPhotos([...getPhotos(), photo]),
    removePhoto: (photoId) => setPhotos(getPhotos().filter(({ id }) => id !== photoId)),
    updatePhoto: (photoId, changes) =>
      setPhotos(
        getPhotos().map((photo) => (photo.id === photoId ? { ...photo, ...changes } : photo)),
      ),
  };

  const overlay =
    openView &&
    (openView.type === 'camera' ? (
      <CameraOverlay list={list} initialAngle={openView.angle} onClose={closeView} />
    ) : (
      <PhotoOverlay list={list} index={openView.index} onClose={closeView} />
    ));

  return {
    overlay,
    fieldProps: {
      list,
      onAddPress: (angle: PhotoAngle | null) => setOpenView({ type: 'camera', angle }),
      onPhotoPress: (index: number) => setOpenView({ type: 'photo', index }),
    },
  };
}
