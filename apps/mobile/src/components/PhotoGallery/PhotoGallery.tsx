import type { CapturedPhoto } from '@tiedown/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { AnnotatedImage } from '@/components/AnnotatedImage';
import { Header, type HeaderAction } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { StoredImage } from '@/components/StoredImage';
import { ForcedDarkTheme } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { GalleryFooter } from './GalleryFooter';

/** The current photo and its neighbours. Each holds about 12 MB once decoded. */
const MOUNTED_PHOTO_COUNT = 3;

interface PhotoGalleryProps {
  photos: CapturedPhoto[];
  initialIndex: number;
  /** The time zone of the stop at which the photos were taken. */
  timeZone?: string | null;
  onClose: () => void;
  /** Adds a button that removes the photo on screen. */
  onRemove?: (photoId: string) => void;
}

/** A full screen of photos to swipe through and zoom, each with its time and position. */
export function PhotoGallery({
  photos,
  initialIndex,
  timeZone,
  onClose,
  onRemove,
}: PhotoGalleryProps) {
  const { t } = useTranslation(['capture', 'common']);
  const { width, height, onLayout } = useLayoutSize();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [isOriginalShown, setIsOriginalShown] = useState(false);

  const photo = photos[index];
  if (!photo) return null;

  const actions: HeaderAction[] = [];
  if (photo.annotationJson) {
    actions.push({
      icon: isOriginalShown ? 'layers-outline' : 'layers-off-outline',
      label: t(isOriginalShown ? 'photos.showAnnotations' : 'photos.showOriginal'),
      onPress: () => setIsOriginalShown(!isOriginalShown),
    });
  }
  if (onRemove) {
    actions.push({
      icon: 'trash-can-outline',
      label: t('photos.remove'),
      onPress: () => onRemove(photo.id),
    });
  }

  function showPhoto(nextIndex: number) {
    galleryRef.current?.setIndex(nextIndex);
    setIndex(nextIndex);
  }

  return (
    <ForcedDarkTheme>
      <Screen
        isScrollable={false}
        isFullWidth
        header={
          <Header
            title={photo.angle ? t(`common:photoAngle.${photo.angle}`) : t('photos.photo')}
            subtitle={t('photos.position', { position: index + 1, total: photos.length })}
            backIcon="close"
            onBack={onClose}
            actions={actions}
          />
        }
        footer={
          <GalleryFooter
            photo={photo}
            timeZone={timeZone}
            index={index}
            photoCount={photos.length}
            onIndexChange={showPhoto}
          />
        }
      >
        <View style={styles.pages} onLayout={onLayout}>
          <Gallery
            ref={galleryRef}
            data={photos}
            initialIndex={initialIndex}
            windowSize={MOUNTED_PHOTO_COUNT}
            keyExtractor={({ id }) => id}
            onIndexChange={setIndex}
            renderItem={(item) => (
              <View style={{ width, height }}>
                {isOriginalShown ? (
                  <StoredImage fileId={item.id} size="full" />
                ) : (
                  <AnnotatedImage photo={item} size="full" />
                )}
              </View>
            )}
          />
        </View>
      </Screen>
    </ForcedDarkTheme>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
});
