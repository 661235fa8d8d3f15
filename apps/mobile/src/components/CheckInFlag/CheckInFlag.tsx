import type { StopEvent } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { formatDistance, joinDetails } from '@/formatting';
import { useDistanceUnit } from '@/hooks/useDistanceUnit';

/** The warning chip of a check-in that was off-site or had no position. */
export function CheckInFlag({ checkIn: { distanceM, isOffSite } }: { checkIn: StopEvent }) {
  const { t } = useTranslation();
  const distanceUnit = useDistanceUnit();

  if (distanceM === null) {
    return <Chip tone="warning" icon="crosshairs-off" label={t('locationUnavailable')} />;
  }

  if (!isOffSite) return null;

  return (
    <Chip
      tone="warning"
      icon="map-marker-alert-outline"
      label={joinDetails([t('offSite'), formatDistance(distanceM, distanceUnit)])}
    />
  );
}
