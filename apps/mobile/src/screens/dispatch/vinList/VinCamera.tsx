import { parseVinList } from '@tiedown/domain';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { PermissionPrompt } from '@/components/PermissionPrompt';
import { Text } from '@/components/Text';
import { FIXED_LAYOUT_FONT_SCALE, type Palette, RADIUS, useStyles } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { usePermission } from '@/hooks/usePermission';
import { useTorch } from '@/hooks/useTorch';
import { createFrameFilter } from '@/screens/driver/scan/frameFilter';

/** A viewfinder that stays open, so that a row of cars can be scanned in one go. */
export function VinCamera({ onScan }: { onScan: (vin: string) => void }) {
  const { t } = useTranslation(['driver', 'vinList']);
  const styles = useStyles(createStyles);
  const { BarcodeView, permission } = useServices().camera;
  const { status, requestPermission } = usePermission(permission);
  const [isConfirmingFrame] = useState(createFrameFilter);
  const { isTorchOn, torchAction } = useTorch();
  const [problem, setProblem] = useState<'camera_failed' | 'no_vin' | null>(null);

  function handleBarcode(payload: string) {
    if (!isConfirmingFrame(payload, Date.now())) return;

    const [vin] = parseVinList(payload).vins;
    void notificationAsync(vin ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
    setProblem(vin ? null : 'no_vin');
    if (vin) onScan(vin);
  }

  if (status === null) return null;
  if (problem === 'camera_failed')
    return <Banner isInline tone="danger" message={t('scan.cameraFailed')} />;

  if (status !== 'granted') {
    return (
      <PermissionPrompt
        icon="barcode-scan"
        title={t('scan.permission.title')}
        message={t(status === 'denied' ? 'scan.cameraDenied' : 'scan.permission.message')}
        isBlocked={status === 'denied'}
        onRequest={requestPermission}
      />
    );
  }

  return (
    <View>
      <View style={styles.viewfinder}>
        <BarcodeView
          isTorchOn={isTorchOn}
          onBarcode={handleBarcode}
          onError={() => setProblem('camera_failed')}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.frame} />
      </View>
      <View style={styles.caption}>
        <Text
          variant="detail"
          color={problem ? 'danger' : 'textSecondary'}
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          style={styles.captionText}
        >
          {problem ? t('vinList:noVin') : t('scan.aim')}
        </Text>
        <IconButton {...torchAction} />
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    viewfinder: {
      height: 220,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADIUS.card,
      backgroundColor: palette.neutralContainer,
    },
    frame: {
      width: '88%',
      height: 112,
      borderWidth: 3,
      borderColor: palette.accent,
      borderRadius: RADIUS.card,
    },
    caption: { flexDirection: 'row', alignItems: 'center' },
    captionText: { flex: 1 },
  });
