import { findRecordTimeZone } from '@tiedown/domain';

import { MissingMoveScreen } from '@/components/MissingMoveScreen';
import { PhotoGallery } from '@/components/PhotoGallery';
import { useMove } from '@/hooks/useMove';
import type { ScreenProps } from '@/navigation/routes';

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>) {
  const { moveId, photoIds, index } = route.params;
  const move = useMove(moveId);
  const photos = photoIds.flatMap((photoId) => move?.photos.find(({ id }) => id === photoId) ?? []);

  const initialPhoto = photos[index] ?? photos[0];
  if (!move || !initialPhoto) return <MissingMoveScreen />;

  return (
    <PhotoGallery
      // The driver can remove a photo from an unlocked report while it is open here.
      key={photos.length}
      photos={photos}
      initialIndex={photos.indexOf(initialPhoto)}
      timeZone={findRecordTimeZone(move, initialPhoto.ownerId)}
      onClose={() => navigation.goBack()}
    />
  );
}
