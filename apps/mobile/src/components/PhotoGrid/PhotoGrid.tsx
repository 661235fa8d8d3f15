import { useNavigation } from '@react-navigation/native';
import { findRecordTimeZone, listRecordPhotos, type Move } from '@tiedown/domain';

import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { TileGrid, type TileGridProps } from '@/components/TileGrid';

interface PhotoGridProps extends Pick<TileGridProps, 'columnCount'> {
  move: Move;
  /** The id of a condition report, service record, exception or expense. */
  recordId: string;
}

/** The photos of a saved record, each of which opens the viewer. Renders nothing without photos. */
export function PhotoGrid({ move, recordId, columnCount }: PhotoGridProps) {
  const navigation = useNavigation();
  const photos = listRecordPhotos(move, recordId);
  if (photos.length === 0) return null;

  const photoIds = photos.map(({ id }) => id);
  const timeZone = findRecordTimeZone(move, recordId);

  return (
    <TileGrid columnCount={columnCount}>
      {photos.map((photo, index) => (
        <PhotoThumbnail
          key={photo.id}
          photo={photo}
          timeZone={timeZone}
          onPress={() => navigation.navigate('PhotoViewer', { moveId: move.id, photoIds, index })}
        />
      ))}
    </TileGrid>
  );
}
