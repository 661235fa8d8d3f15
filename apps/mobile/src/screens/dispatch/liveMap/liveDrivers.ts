import {
  type DriverPosition,
  findNextStop,
  findNextStopEta,
  isFixStale,
  listStopEtas,
  type Move,
  type TrackingMode,
} from '@tiedown/domain';

import type { Tone } from '@/constants/theme';
import { formatInitials, formatRelativeTime } from '@/formatting';
import { i18n } from '@/locales';
import type { MapDriver } from '@/map/protocol';

const t = i18n.getFixedT(null, ['tracking', 'common']);

/** A driver with a move in progress, as of `now`. */
export interface LiveDriver {
  id: string;
  name: string;
  move: Move;
  fix: DriverPosition['fix'];
  /** Why the phone sends fewer positions or none. Null for full tracking, and before any report. */
  restriction: Exclude<TrackingMode, 'background'> | null;
  now: string;
}

export function getMarkerTone({ fix, restriction, now }: LiveDriver): MapDriver['tone'] {
  if (!fix || isFixStale(fix, now)) return 'stale';

  return restriction ? 'warning' : 'active';
}

export function listMarkers(drivers: LiveDriver[]): MapDriver[] {
  return drivers.flatMap((driver) => {
    const { id, name, fix, restriction } = driver;
    if (!fix) return [];

    const age = formatRelativeTime(fix.recordedAt, Date.parse(driver.now));

    return {
      id,
      name,
      lat: fix.lat,
      lon: fix.lon,
      initials: formatInitials(name),
      tone: getMarkerTone(driver),
      caption: restriction ? `${t(`common:trackingMode.${restriction}`)}\n${age}` : age,
    };
  });
}

/** Returns null while the driver is checked in, and for a move with no ETA. */
export function findDriverEta({ move, fix, now }: LiveDriver): string | null {
  const stopEta = findNextStopEta(move, { now, position: fix });

  return stopEta && stopEta.stopId === findNextStop(move)?.id ? stopEta.eta : null;
}

export function formatLastSeen({ fix, now }: LiveDriver): string {
  if (!fix) return t('map.noPosition');

  return t('map.seen', { time: formatRelativeTime(fix.recordedAt, Date.parse(now)) });
}

/** Returns the one status that matters most: a tracking problem first, then the schedule. */
export function describeStatus(driver: LiveDriver): { label: string; tone: Tone } {
  const { move, fix, restriction, now } = driver;

  if (restriction) {
    const tone = restriction === 'foreground' ? 'warning' : 'danger';
    return { label: t(`common:trackingMode.${restriction}`), tone };
  }
  if (getMarkerTone(driver) === 'stale')
    return { label: t('map.status.noSignal'), tone: 'neutral' };

  const etas = listStopEtas(move, { now, position: fix });
  const nextStop = findNextStop(move);
  if (etas.some((eta) => eta.isPastWindow)) return { label: t('map.status.late'), tone: 'warning' };
  if (nextStop?.status === 'arrived') return { label: t('map.status.atStop'), tone: 'info' };

  return etas.length > 0 && nextStop?.windowEnd
    ? { label: t('map.status.onTime'), tone: 'success' }
    : { label: t('map.status.enRoute'), tone: 'primary' };
}
