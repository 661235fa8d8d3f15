import {
  type DamageMark,
  findConditionReport,
  findScan,
  findStop,
  type InputMethod,
  type Move,
  OUTLINE_HEIGHT,
  OUTLINE_WIDTH,
  type StopKind,
  type Vehicle,
} from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { PhotoGrid } from '@/components/PhotoGrid';
import { ReportReadings } from '@/components/ReportReadings';
import { Text } from '@/components/Text';
import { VehicleDiagram } from '@/components/VehicleDiagram';
import { type Palette, RADIUS, SPACING, useStyles } from '@/constants/theme';
import { formatDayTime } from '@/formatting';

const INPUT_METHOD_ICONS: Record<InputMethod, IconName> = {
  camera: 'barcode-scan',
  scanner: 'bluetooth',
  manual: 'keyboard-outline',
};

interface InspectionColumnProps {
  move: Move;
  vehicle: Vehicle;
  phase: StopKind;
  newMarks: DamageMark[];
  hasPhotos: boolean;
}

/** One side of the before and after: the scan, the damage, the readings and the photos. */
export function InspectionColumn({
  move,
  vehicle,
  phase,
  newMarks,
  hasPhotos,
}: InspectionColumnProps) {
  const { t } = useTranslation(['review', 'common']);
  const styles = useStyles(createStyles);
  const stopId = vehicle[`${phase}StopId`];
  const scan = findScan(move, vehicle.id, stopId);
  const report = findConditionReport(move, vehicle.id, stopId);

  return (
    <View style={styles.column}>
      <View>
        <Text variant="label">{t(`common:stopKind.${phase}`)}</Text>
        <Text variant="caption" color="textSecondary">
          {scan
            ? formatDayTime(scan.scannedAt, findStop(move, stopId)?.timeZone)
            : t('vehicles.notScanned')}
        </Text>
      </View>
      {report ? (
        <VehicleDiagram
          isCompact
          vehicleClass={vehicle.class}
          marks={report.marks}
          newMarks={newMarks}
        />
      ) : (
        <View style={styles.placeholder}>
          <Text variant="caption" color="textSecondary" align="center">
            {t('vehicles.noReport')}
          </Text>
        </View>
      )}
      {scan && (
        <Chip
          icon={INPUT_METHOD_ICONS[scan.inputMethod]}
          tone={scan.inputMethod === 'manual' ? 'warning' : 'success'}
          label={t(`common:inputMethod.${scan.inputMethod}`)}
        />
      )}
      {report && hasPhotos && <PhotoGrid move={move} recordId={report.id} columnCount={2} />}
      {report && <ReportReadings report={report} />}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    column: { flex: 1, gap: SPACING.sm },
    placeholder: {
      aspectRatio: OUTLINE_WIDTH / OUTLINE_HEIGHT,
      justifyContent: 'center',
      borderRadius: RADIUS.input,
      backgroundColor: palette.neutralContainer,
    },
  });
