import {
  type Authorship,
  findStop,
  findVehicle,
  getSeenVehicle,
  type Move,
  type Scan,
} from '@tiedown/domain';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { ServiceRecordCard } from '@/components/ServiceRecordCard';
import { SignatureImage } from '@/components/SignatureImage';
import { formatDayTime, formatStopTitle, formatVehicleLabel, joinDetails } from '@/formatting';

import { STOP_EVENT_ICONS } from '../shared/stopEventIcons';
import { ExceptionCard } from './ExceptionCard';
import { ReportAccordion } from './ReportAccordion';

/** Everything that one driver captured and that is not accepted. */
export function ConflictRecords({ move, authorId }: { move: Move; authorId: string }) {
  const { t } = useTranslation(['review', 'common']);
  const isConflictOfAuthor = (record: Authorship) =>
    record.isConflict && record.authorId === authorId;

  function describeVehicle({ vehicleId, rawValue }: Scan): string {
    const vehicle = findVehicle(move, vehicleId);
    return vehicle
      ? formatVehicleLabel(getSeenVehicle(move, vehicle, rawValue))
      : t('common:unnamedVehicle');
  }

  function describeOrigin({ stopId, at }: { stopId: string; at: string }): string {
    const stop = findStop(move, stopId);
    return joinDetails([stop && formatStopTitle(stop), formatDayTime(at, stop?.timeZone)]);
  }

  const eventRows = move.stopEvents
    .filter((event) => isConflictOfAuthor(event) && event.undoneAt === null)
    .map((event) => ({
      ...event,
      icon: STOP_EVENT_ICONS[event.type],
      title: t(`common:stopEventType.${event.type}`),
    }));
  const [checkInRows, departureRows] = partition(eventRows, ({ type }) => type === 'check_in');
  const scanRows = move.scans.filter(isConflictOfAuthor).map((scan) => ({
    ...scan,
    at: scan.scannedAt,
    icon: 'barcode-scan' as const,
    title: t('conflict.scan', { vehicle: describeVehicle(scan) }),
  }));

  return (
    <>
      <View>
        {sortBy([...checkInRows, ...scanRows, ...departureRows], 'at').map((row) => (
          <ListRow
            key={row.id}
            isPadded={false}
            icon={row.icon}
            title={row.title}
            subtitle={describeOrigin(row)}
          />
        ))}
      </View>
      {move.conditionReports.filter(isConflictOfAuthor).map((report) => (
        <ReportAccordion key={report.id} move={move} report={report} />
      ))}
      {move.serviceRecords.filter(isConflictOfAuthor).map((record) => (
        <ServiceRecordCard key={record.id} move={move} record={record} />
      ))}
      {move.exceptions.filter(isConflictOfAuthor).map((exception) => (
        <ExceptionCard key={exception.id} move={move} exception={exception} />
      ))}
      {move.signatures.filter(isConflictOfAuthor).map((signature) => (
        <SignatureImage
          key={signature.id}
          signature={signature}
          timeZone={findStop(move, signature.stopId)?.timeZone}
        />
      ))}
    </>
  );
}
