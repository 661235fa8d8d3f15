import { listActiveStops, listActiveVehicles, type PlanPreview } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { StatRow } from '@/components/StatRow';
import { formatDistance, formatDuration, formatNumber } from '@/formatting';
import { useDistanceUnit } from '@/hooks/useDistanceUnit';

export function MoveStats({ move }: { move: PlanPreview }) {
  const { t } = useTranslation('driver');
  const distanceUnit = useDistanceUnit();
  const vehicleCount = listActiveVehicles(move).length;

  return (
    <StatRow
      stats={[
        { label: t('move.distance'), value: formatDistance(move.routeDistanceM, distanceUnit) },
        // A great-circle route has no driving time.
        move.routeDurationS === null
          ? { label: t('move.stops'), value: formatNumber(listActiveStops(move).length) }
          : { label: t('move.driving'), value: formatDuration(move.routeDurationS) },
        {
          label: t('move.vehicleStat', { count: vehicleCount }),
          value: formatNumber(vehicleCount),
        },
      ]}
    />
  );
}
