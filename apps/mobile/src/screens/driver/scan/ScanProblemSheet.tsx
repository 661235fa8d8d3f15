import { useNavigation } from '@react-navigation/native';
import { findStop, type ScanMatch, type Vehicle } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Identifier } from '@/components/Identifier';
import { Text } from '@/components/Text';
import { SPACING, useHasLargeText } from '@/constants/theme';
import { formatStopTitle, formatVehicleTitle, getIdentifierSuffix } from '@/formatting';

import type { MoveStop } from '../shared/useDriverMove';

const NOT_ON_MOVE = {
  titleKey: 'scan.notOnMove',
  icon: 'alert-circle-outline',
  tone: 'danger',
} as const;
const WRONG_STOP = {
  titleKey: 'scan.wrongStop',
  icon: 'map-marker-alert-outline',
  tone: 'warning',
} as const;
const ALREADY_SCANNED = {
  titleKey: 'scan.alreadyScanned',
  icon: 'check-all',
  tone: 'success',
} as const;

interface ScanProblemSheetProps extends MoveStop {
  problem: ScanMatch;
  unscannedVehicles: Vehicle[];
  onClose: () => void;
}

function getAppearance({ status }: ScanMatch) {
  if (status === 'not_on_move') return NOT_ON_MOVE;

  return status === 'wrong_stop' ? WRONG_STOP : ALREADY_SCANNED;
}

/** Names the stop of a vehicle that belongs elsewhere, and otherwise what is left to scan. */
function useProblemMessage({ move, problem, unscannedVehicles }: ScanProblemSheetProps): string {
  const { t } = useTranslation('driver');
  const expectedStop = problem.status === 'wrong_stop' && findStop(move, problem.expectedStopId);

  if (expectedStop) {
    return t(`scan.wrongStopMessage.${expectedStop.kind}`, {
      vehicle: formatVehicleTitle(problem.vehicle),
      stop: formatStopTitle(expectedStop),
    });
  }

  const [vehicle, ...otherVehicles] = unscannedVehicles;
  if (!vehicle) return t('scan.nothingToScan');

  return t(otherVehicles.length > 0 ? 'scan.stillToScanSeveral' : 'scan.stillToScan', {
    vehicle: formatVehicleTitle(vehicle),
    suffix: getIdentifierSuffix(vehicle.identifier),
    otherCount: otherVehicles.length,
  });
}

/** Explains a scan that recorded nothing. */
export function ScanProblemSheet(props: ScanProblemSheetProps) {
  const { move, stop, problem, onClose } = props;
  const { t } = useTranslation('driver');
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const message = useProblemMessage(props);
  const { titleKey, icon, tone } = getAppearance(problem);
  const identifier =
    problem.status === 'not_on_move' ? problem.identifier : problem.vehicle.identifier;

  function reportMismatch() {
    onClose();
    navigation.navigate('Exception', {
      moveId: move.id,
      stopId: stop.id,
      type: 'vehicle_mismatch',
      description: t('scan.mismatchDescription', { identifier }),
    });
  }

  return (
    <BottomSheet isOpen onClose={onClose}>
      <View style={styles.heading}>
        {!hasLargeText && <IconTile icon={icon} tone={tone} />}
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            {t(titleKey)}
          </Text>
          <Identifier value={identifier} />
        </View>
      </View>
      <Text variant="detail" color="textSecondary">
        {message}
      </Text>
      <Button label={t('scan.scanAgain')} onPress={onClose} />
      {problem.status === 'not_on_move' && (
        <Button variant="outline" label={t('move.reportException')} onPress={reportMismatch} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
