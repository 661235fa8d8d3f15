import type { PhotoAngle } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { useHasColumns } from '@/components/Columns';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { TileGrid } from '@/components/TileGrid';

import { AddFirstPhotoPanel } from './AddFirstPhotoPanel';
import { AddPhotoTile } from './AddPhotoTile';
import { hasAngle, type PhotoList } from './photoList';

interface PhotoFieldProps {
  /** The default is "Photos". */
  title?: string;
  /** What to photograph, for a field that has a column to itself on a tablet and fills it. */
  columnHint?: string;
  list: PhotoList;
  onAddPress: (angle: PhotoAngle | null) => void;
  onPhotoPress: (index: number) => void;
}

/** The photos from `startIndex` on, followed by a tile per missing angle and one for any other. */
function PhotoTiles({
  list: { photos, maxCount, angles },
  startIndex,
  onAddPress,
  onPhotoPress,
}: PhotoFieldProps & { startIndex: number }) {
  const missingAngles = angles.filter((angle) => !hasAngle(photos, angle));
  const offeredAngles = photos.length < maxCount ? [...missingAngles, null] : [];

  return (
    <TileGrid>
      {photos.slice(startIndex).map((photo, index) => (
        <PhotoThumbnail
          key={photo.id}
          photo={photo}
          onPress={() => onPhotoPress(startIndex + index)}
        />
      ))}
      {offeredAngles.map((angle) => (
        <AddPhotoTile key={angle} angle={angle} onPress={() => onAddPress(angle)} />
      ))}
    </TileGrid>
  );
}

/** The first photo at the column's width, above the tiles of the others. */
function PhotoColumn({ hint, ...fieldProps }: PhotoFieldProps & { hint: string }) {
  const { list, onAddPress, onPhotoPress } = fieldProps;
  const [firstPhoto] = list.photos;
  if (!firstPhoto) return <AddFirstPhotoPanel hint={hint} onPress={() => onAddPress(null)} />;

  return (
    <>
      <PhotoThumbnail
        photo={firstPhoto}
        size="full"
        aspectRatio={list.maxCount > 1 ? 4 / 3 : 1}
        onPress={() => onPhotoPress(0)}
      />
      <PhotoTiles {...fieldProps} startIndex={1} />
    </>
  );
}

export function PhotoField({ title, columnHint, ...fieldProps }: PhotoFieldProps) {
  const { t } = useTranslation('capture');
  const hasColumns = useHasColumns();
  const { photos, maxCount, canAnnotate } = fieldProps.list;

  return (
    <>
      <SectionHeader
        title={title ?? t('photos.title')}
        detail={
          maxCount > 1
            ? t('photos.position', { position: photos.length, total: maxCount })
            : undefined
        }
      />
      {hasColumns && columnHint ? (
        <PhotoColumn {...fieldProps} hint={columnHint} />
      ) : (
        <PhotoTiles {...fieldProps} startIndex={0} />
      )}
      {canAnnotate && photos.length > 0 && (
        <Text variant="detail" color="textSecondary">
          {t('annotation.hint')}
        </Text>
      )}
    </>
  );
}
