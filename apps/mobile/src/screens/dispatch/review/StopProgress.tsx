import { findStopEvent, type Move, type Stop, type StopEta } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { CheckInFlag } from '@/components/CheckInFlag';
import { Chip, ChipRow } from '@/components/Chip';
import { Text } from '@/components/Text';
import { formatDayTime, joinDetails } from '@/formatting';

export interface StopProgressProps {
  move: Move;
  stop: Stop;
  eta: StopEta | undefined;
}

/** When the driver is expected at a stop, or when and where they checked in and departed. */
export function StopProgress({ move, stop, eta }: StopProgressProps) {
  const { t } = useTranslation(['review', 'common']);
  const checkIn = findStopEvent(move, stop.id, 'check_in');
  const formatStopTime = (timestamp: string) => formatDayTime(timestamp, stop.timeZone);

  if (eta) {
    const etaText = t('common:format.eta', { time: formatStopTime(eta.eta) });

    return (
      <Chip
        icon="clock-outline"
        tone={eta.isPastWindow ? 'warning' : 'primary'}
        label={joinDetails([etaText, eta.isPastWindow && t('stops.pastWindow')])}
      />
    );
  }

  if (!checkIn) return null;

  return (
    <>
      <ChipRow>
        <Chip tone="success" label={t('stops.checkedIn', { time: formatStopTime(checkIn.at) })} />
        {stop.departedAt !== null && (
          <Chip label={t('stops.departed', { time: formatStopTime(stop.departedAt) })} />
        )}
        <CheckInFlag checkIn={checkIn} />
      </ChipRow>
      {checkIn.isOffSite && stop.coordinatePrecision !== 'exact' && (
        <Text variant="detail" color="textSecondary">
          {t('stops.approximate')}
        </Text>
      )}
    </>
  );
}
