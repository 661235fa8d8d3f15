import {
  type ConditionReport,
  findStop,
  findVehicle,
  getSeenVehicle,
  type Move,
} from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Accordion } from '@/components/Accordion';
import { DamageList } from '@/components/DamageList';
import { PhotoGrid } from '@/components/PhotoGrid';
import { ReportReadings } from '@/components/ReportReadings';
import { VehicleDiagram } from '@/components/VehicleDiagram';
import { formatDayTime, formatStopTitle, formatVehicleLabel, joinDetails } from '@/formatting';

/** A report outside the comparison: conflicting, superseded, or from a refused delivery. */
export function ReportAccordion({ move, report }: { move: Move; report: ConditionReport }) {
  const { t } = useTranslation('review');
  const stop = findStop(move, report.stopId);
  const linkedVehicle = findVehicle(move, report.vehicleId);
  if (!stop || !linkedVehicle) return null;

  const vehicle = getSeenVehicle(move, linkedVehicle, report.vehicleIdentifier);

  return (
    <Accordion
      title={t('vehicles.otherReport', { stop: formatStopTitle(stop) })}
      subtitle={joinDetails([
        formatVehicleLabel(vehicle),
        formatDayTime(report.createdAt, stop.timeZone),
      ])}
    >
      <VehicleDiagram vehicleClass={vehicle.class} marks={report.marks} />
      <DamageList marks={report.marks} />
      <ReportReadings report={report} />
      <PhotoGrid move={move} recordId={report.id} />
    </Accordion>
  );
}
