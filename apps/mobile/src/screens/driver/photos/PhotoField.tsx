import type { PhotoAngle } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { TileGrid } from '@/components/TileGrid';

import { AddPhotoTile } from './AddPhotoTile';
import { hasAngle, type PhotoList } from './photoList';

interface PhotoFieldProps {
  /** The default is "Photos". */
  title?: string;
  list: PhotoList;
  onAddPress: (angle: PhotoAngle | null) => void;
  onPhotoPress: (index: number) => void;
}

/** The photos taken so far, followed by a tile per missing angle and one for any other photo. */
export function PhotoField({ title, list, onAddPress, onPhotoPress }: PhotoFieldProps) {
  const { t } = useTranslation('capture');
  const { photos, maxCount, angles, canAnnotate } = list;
  const missingAngles = angles.filter((angle) => !hasAngle(photos, angle));
  const offeredAngles = photos.length < maxCount ? [...missingAngles, null] : [];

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
      <TileGrid>
        {photos.map((photo, index) => (
          <PhotoThumbnail key={photo.id} photo={photo} onPress={() => onPhotoPress(index)} />
        ))}
        {offeredAngles.map((angle) => (
          <AddPhotoTile key={angle} angle={angle} onPress={() => onAddPress(angle)} />
        ))}
      </TileGrid>
      {canAnnotate && photos.length > 0 && (
        <Text variant="detail" color="textSecondary">
          {t('annotation.hint')}
        </Text>
      )}
    </>
  );
}
