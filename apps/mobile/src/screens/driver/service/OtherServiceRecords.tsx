import type { Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/SectionHeader';
import { ServiceRecordCard } from '@/components/ServiceRecordCard';

interface OtherServiceRecordsProps {
  move: Move;
  vehicleId: string;
  excludedId?: string;
}

/** The work that is already recorded for a vehicle. Renders nothing without any. */
export function OtherServiceRecords({ move, vehicleId, excludedId }: OtherServiceRecordsProps) {
  const { t } = useTranslation('capture');
  const records = move.serviceRecords.filter(
    (record) => record.vehicleId === vehicleId && record.id !== excludedId,
  );
  if (records.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('service.otherRecords')} />
      {records.map((record) => (
        <ServiceRecordCard key={record.id} move={move} record={record} />
      ))}
    </>
  );
}
