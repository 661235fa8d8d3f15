import type { ConditionReport, DamageMark, Vehicle } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Identifier } from '@/components/Identifier';
import { ReportReadings } from '@/components/ReportReadings';
import { Text } from '@/components/Text';
import { VehicleDiagram } from '@/components/VehicleDiagram';
import { SPACING, useHasLargeText } from '@/constants/theme';
import { formatMark, formatMarkDetails, formatVehicleTitle, joinDetails } from '@/formatting';

interface VehicleDamageProps {
  vehicle: Vehicle;
  report: ConditionReport;
  /** The elements of `report.marks` that were first recorded at this stop. */
  foundMarks: DamageMark[];
}

export function VehicleDamage({ vehicle, report, foundMarks }: VehicleDamageProps) {
  const { t } = useTranslation('capture');
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.vehicle}>
      <View style={hasLargeText ? styles.column : styles.row}>
        <View style={hasLargeText ? styles.wideDiagram : styles.diagram}>
          <VehicleDiagram
            vehicleClass={vehicle.class}
            marks={report.marks}
            newMarks={foundMarks}
            isCompact
          />
        </View>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{formatVehicleTitle(vehicle)}</Text>
          <Identifier value={vehicle.identifier} />
          {foundMarks.length > 0 && (
            <Chip
              tone="danger"
              label={t(`signature.found.${report.phase}`, { count: foundMarks.length })}
            />
          )}
        </View>
      </View>
      {report.marks.map((mark, index) => {
        const isFoundHere = foundMarks.includes(mark);

        return (
          <Text key={index} variant="detail" color={isFoundHere ? 'danger' : 'textSecondary'}>
            {isFoundHere
              ? formatMarkDetails(mark)
              : joinDetails([formatMark(mark), t('damage.atPickup')])}
          </Text>
        );
      })}
      <ReportReadings report={report} />
    </View>
  );
}

const styles = StyleSheet.create({
  vehicle: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  diagram: { width: '30%' },
  column: { gap: SPACING.md },
  wideDiagram: { width: 180, alignSelf: 'center' },
  texts: { flexShrink: 1, gap: 2 },
});
