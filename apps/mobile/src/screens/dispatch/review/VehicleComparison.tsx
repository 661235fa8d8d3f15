import {
  findConditionReport,
  listNewDamage,
  listNewMarks,
  listOtherReports,
  type Move,
  STOP_KINDS,
  type Vehicle,
} from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DamageList } from '@/components/DamageList';
import { PhotoGrid } from '@/components/PhotoGrid';
import { ServiceRecordCard } from '@/components/ServiceRecordCard';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';

import { InspectionColumn } from './InspectionColumn';
import { ReportAccordion } from './ReportAccordion';

/** A vehicle's damage, its pick-up and drop-off side by side, and its other records. */
export function VehicleComparison({ move, vehicle }: { move: Move; vehicle: Vehicle }) {
  const { t } = useTranslation('review');
  const pickupReport = findConditionReport(move, vehicle.id, vehicle.pickupStopId);
  const dropoffReport = findConditionReport(move, vehicle.id, vehicle.dropoffStopId);
  const pickupMarks = pickupReport?.marks ?? [];
  const latestMarks = dropoffReport?.marks ?? pickupMarks;
  const newMarks = listNewDamage(move, vehicle, vehicle.dropoffStopId);
  const pickupOnlyMarks = listNewMarks(latestMarks, pickupMarks);
  const otherReports = listOtherReports(move, vehicle);
  const serviceRecords = move.serviceRecords.filter(
    ({ vehicleId, isConflict }) => vehicleId === vehicle.id && !isConflict,
  );

  return (
    <>
      {latestMarks.length > 0 && <DamageList marks={latestMarks} newMarks={newMarks} />}
      {pickupOnlyMarks.length > 0 && (
        <>
          <Text variant="label">{t('vehicles.pickupOnly')}</Text>
          <DamageList marks={pickupOnlyMarks} newMarks={[]} />
        </>
      )}
      <View style={styles.columns}>
        {STOP_KINDS.map((phase) => (
          <InspectionColumn
            key={phase}
            move={move}
            vehicle={vehicle}
            phase={phase}
            newMarks={newMarks}
            hasPhotos={dropoffReport !== undefined}
          />
        ))}
      </View>
      {/* With nothing beside them to compare, the photos take the full width. */}
      {pickupReport && !dropoffReport && <PhotoGrid move={move} recordId={pickupReport.id} />}
      {otherReports.map((report) => (
        <ReportAccordion key={report.id} move={move} report={report} />
      ))}
      {serviceRecords.map((record) => (
        <ServiceRecordCard key={record.id} move={move} record={record} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.md },
});
