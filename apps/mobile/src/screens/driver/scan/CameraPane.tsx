import type { Vehicle } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PermissionPrompt } from '@/components/PermissionPrompt';
import { LimitedFontScale, Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { type Palette, RADIUS, SIZE, SPACING, useStyles } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import type { usePermission } from '@/hooks/usePermission';

import { MethodSwitch, type MethodSwitchProps } from './MethodSwitch';
import { RemainingVehicles } from './RemainingVehicles';

interface CameraPaneProps extends MethodSwitchProps {
  permission: ReturnType<typeof usePermission>;
  unscannedVehicles: Vehicle[];
  isTorchOn: boolean;
  /** Turns the frame red. */
  hasProblem: boolean;
  onBarcode: (payload: string) => void;
}

export function CameraPane({
  permission,
  unscannedVehicles,
  isTorchOn,
  hasProblem,
  onBarcode,
  ...switchProps
}: CameraPaneProps) {
  const { t } = useTranslation('driver');
  const styles = useStyles(createStyles);
  const { BarcodeView } = useServices().camera;

  function handleCameraError() {
    showToast(t('scan.cameraFailed'), 'error');
    switchProps.onSwitch('manual');
  }

  if (permission.status === null) return null;

  if (permission.status === 'undetermined') {
    return (
      <PermissionPrompt
        icon="barcode-scan"
        title={t('scan.permission.title')}
        message={t('scan.permission.message')}
        isBlocked={false}
        onRequest={permission.requestPermission}
        alternative={{
          label: t('scan.modes.manual'),
          onPress: () => switchProps.onSwitch('manual'),
        }}
      />
    );
  }

  return (
    <View style={styles.pane}>
      <BarcodeView
        isTorchOn={isTorchOn}
        onBarcode={onBarcode}
        onError={handleCameraError}
        style={StyleSheet.absoluteFill}
      />
      <LimitedFontScale>
        <View style={styles.half}>
          <RemainingVehicles vehicles={unscannedVehicles} />
        </View>
        <View style={[styles.frame, hasProblem && styles.problemFrame]} />
        <View style={styles.half}>
          <Text align="center">{t('scan.aim')}</Text>
          <MethodSwitch current="camera" {...switchProps} />
        </View>
      </LimitedFontScale>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    pane: { flex: 1, overflow: 'hidden', backgroundColor: palette.neutralContainer },
    // Equal halves centre the frame, because iOS reads a linear barcode only across the centre.
    half: {
      zIndex: 1,
      flex: 1,
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
    },
    // The shadow's spread dims the preview outside the frame.
    frame: {
      width: '86%',
      maxWidth: SIZE.readableWidth,
      alignSelf: 'center',
      height: 128,
      borderWidth: 3,
      borderColor: palette.accent,
      borderRadius: RADIUS.card,
      boxShadow: `0 0 0 1200px ${palette.scrim}`,
    },
    problemFrame: { borderColor: palette.danger },
  });
