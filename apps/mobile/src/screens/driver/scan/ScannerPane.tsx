import { useNavigation } from '@react-navigation/native';
import type { Vehicle } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { LimitedFontScale, Text } from '@/components/Text';
import { SPACING, useHasLargeText } from '@/constants/theme';

import { MethodSwitch, type MethodSwitchProps } from './MethodSwitch';
import { RemainingVehicles } from './RemainingVehicles';

interface ScannerPaneProps extends MethodSwitchProps {
  unscannedVehicles: Vehicle[];
}

/** Shown with the camera off, while `ScannerInput` waits for a Bluetooth scanner. */
export function ScannerPane({ unscannedVehicles, ...switchProps }: ScannerPaneProps) {
  const { t } = useTranslation('driver');
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();

  return (
    <>
      <LimitedFontScale>
        <RemainingVehicles vehicles={unscannedVehicles} />
      </LimitedFontScale>
      <View style={styles.pane}>
        {!hasLargeText && <IconTile icon="barcode-scan" tone="primary" size={96} />}
        <Text role="heading" variant="title" align="center">
          {t('scan.scanner.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('scan.scanner.message')}
        </Text>
        <MethodSwitch current="scanner" {...switchProps} />
        <Button
          variant="text"
          label={t('scan.scanner.help')}
          onPress={() => navigation.navigate('ScannerHelp')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pane: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
