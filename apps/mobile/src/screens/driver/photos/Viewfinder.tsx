import type { PhotoAngle } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import {
  FIXED_LAYOUT_FONT_SCALE,
  type Palette,
  RADIUS,
  SPACING,
  useStyles,
} from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useTorch } from '@/hooks/useTorch';

import { AngleSelector } from './AngleSelector';
import { findNextAngle, type PhotoList } from './photoList';
import { ShutterBar } from './ShutterBar';
import { useShutter } from './useShutter';

export interface ViewfinderProps {
  list: PhotoList;
  initialAngle: PhotoAngle | null;
  onClose: () => void;
  onError: () => void;
}

/** Stays open from one photo to the next, and moves on to the next angle by itself. */
export function Viewfinder({ list, initialAngle, onClose, onError }: ViewfinderProps) {
  const { t } = useTranslation(['capture', 'common']);
  const styles = useStyles(createStyles);
  const { PhotoView } = useServices().camera;
  const isVisible = useIsScreenVisible();
  const [angle, setAngle] = useState(initialAngle);
  const [isReady, setIsReady] = useState(false);
  const { isTorchOn, torchAction } = useTorch();

  const { cameraRef, isCapturing, takePhoto } = useShutter(list, () => {
    const isListFull = list.photos.length + 1 >= list.maxCount;

    if (isListFull) onClose();
    else setAngle(findNextAngle(list, angle));
  });

  const isGuided = list.angles.length > 0;

  return (
    <Screen
      isScrollable={false}
      isFullWidth
      header={
        <Header
          title={angle ? t(`common:photoAngle.${angle}`) : t('camera.title')}
          subtitle={
            list.maxCount > 1
              ? t('camera.count', { photoCount: list.photos.length, maxCount: list.maxCount })
              : undefined
          }
          backIcon="close"
          onBack={onClose}
          actions={[torchAction]}
        />
      }
      footer={
        <>
          {isGuided && <AngleSelector list={list} value={angle} onChange={setAngle} />}
          <ShutterBar
            lastPhoto={list.photos.at(-1)}
            isReady={isReady}
            isCapturing={isCapturing}
            onShutterPress={() => takePhoto(angle)}
            onDone={onClose}
          />
        </>
      }
    >
      {isVisible && (
        <PhotoView
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isGuided && (
        <View aria-live="polite" style={styles.prompt}>
          <Text
            variant="label"
            color="onGradient"
            align="center"
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          >
            {t(`camera.prompt.${angle ?? 'extra'}`)}
          </Text>
        </View>
      )}
    </Screen>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    prompt: {
      alignSelf: 'center',
      margin: SPACING.lg,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.sheet,
      backgroundColor: palette.scrim,
    },
  });
