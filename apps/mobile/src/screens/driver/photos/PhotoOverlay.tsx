import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { PhotoGallery } from '@/components/PhotoGallery';
import { ForcedDarkTheme } from '@/constants/theme';

import { AnnotationEditor } from '../annotation/AnnotationEditor';
import type { PhotoList } from './photoList';

interface PhotoOverlayProps {
  list: PhotoList;
  index: number;
  onClose: () => void;
}

/** Opens a photo of an unsaved form: in the editor if it can be annotated, or else in the viewer. */
export function PhotoOverlay({ list, index, onClose }: PhotoOverlayProps) {
  const { t } = useTranslation(['capture', 'common']);
  const [photoIdToRemove, setPhotoIdToRemove] = useState<string>();
  const photo = list.photos[index];

  // The editor handles going back itself, because it flattens the photo first.
  usePreventRemove(!photo?.annotationJson, onClose);

  function removePhoto() {
    if (photoIdToRemove) list.removePhoto(photoIdToRemove);
    onClose();
  }

  return (
    <>
      {photo?.annotationJson ? (
        <ForcedDarkTheme>
          <AnnotationEditor
            photo={photo}
            annotation={photo.annotationJson}
            onChange={(changes) => list.updatePhoto(photo.id, changes)}
            onRemove={() => setPhotoIdToRemove(photo.id)}
            onClose={onClose}
          />
        </ForcedDarkTheme>
      ) : (
        <PhotoGallery
          photos={list.photos}
          initialIndex={index}
          onRemove={setPhotoIdToRemove}
          onClose={onClose}
        />
      )}
      <ConfirmSheet
        isOpen={photoIdToRemove !== undefined}
        onClose={() => setPhotoIdToRemove(undefined)}
        title={t('photos.removeTitle')}
        confirmLabel={t('common:actions.remove')}
        isDestructive
        onConfirm={removePhoto}
      />
    </>
  );
}
