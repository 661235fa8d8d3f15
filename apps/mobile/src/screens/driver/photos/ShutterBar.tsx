import type { CapturedPhoto } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { StoredImage } from '@/components/StoredImage';
import { type PressHandler, Touchable } from '@/components/Touchable';
import { type Palette, RADIUS, SIZE, SPACING, usePalette, useStyles } from '@/constants/theme';

const SHUTTER_SIZE = 76;

interface ShutterBarProps {
  lastPhoto?: CapturedPhoto;
  isReady: boolean;
  isCapturing: boolean;
  onShutterPress: PressHandler;
  onDone: () => void;
}

export function ShutterBar({
  lastPhoto,
  isReady,
  isCapturing,
  onShutterPress,
  onDone,
}: ShutterBarProps) {
  const { t } = useTranslation(['capture', 'common']);
  const styles = useStyles(createStyles);
  const palette = usePalette();
  const isBusy = isCapturing || !isReady;

  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <View aria-hidden style={styles.lastPhoto}>
          {lastPhoto && <StoredImage fileId={lastPhoto.id} size="thumbnail" />}
        </View>
      </View>
      <Touchable
        aria-label={t('camera.shutter')}
        disabled={isBusy}
        onPress={onShutterPress}
        style={styles.ring}
      >
        <View style={styles.disc}>
          {isBusy && <ActivityIndicator color={palette.background} />}
        </View>
      </Touchable>
      <View style={styles.side}>
        <Button
          variant="text"
          label={t('common:actions.done')}
          isDisabled={isCapturing}
          onPress={onDone}
        />
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs },
    side: { flex: 1, alignItems: 'center' },
    lastPhoto: {
      width: SIZE.button,
      height: SIZE.button,
      overflow: 'hidden',
      borderRadius: RADIUS.input,
      backgroundColor: palette.surface,
    },
    ring: {
      width: SHUTTER_SIZE,
      height: SHUTTER_SIZE,
      padding: SPACING.xs,
      borderWidth: 3,
      borderColor: palette.textPrimary,
      borderRadius: RADIUS.pill,
    },
    disc: {
      flex: 1,
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: palette.textPrimary,
    },
  });
