import { findNextStop, listActiveStops } from '@tiedown/domain';

import { formatDayTime, formatRelativeDate, joinDetails } from '@/formatting';
import { preventLineBreaks } from '@/formatting/preventLineBreaks';
import { i18n } from '@/locales';

import type { BoardRow } from './boardRows';

/** Returns "Stop 2 of 3 · ETA 1:25 PM", or the date on which the move is planned or was closed. */
export function describeProgress({ move, eta }: Pick<BoardRow, 'move' | 'eta'>): string | null {
  if (move.closedAt) return formatRelativeDate(move.closedAt);

  const stops = listActiveStops(move);
  const nextStop = findNextStop(move);
  if (!nextStop) return null;

  const time = eta && preventLineBreaks(formatDayTime(eta, nextStop.timeZone));
  const etaText = time && i18n.t('format.eta', { time });
  if (move.status === 'in_progress') {
    const position = stops.indexOf(nextStop) + 1;
    return joinDetails([i18n.t('stopPosition', { position, total: stops.length }), etaText]);
  }

  const date = move.plannedDate && formatRelativeDate(move.plannedDate);
  return etaText ?? (date && i18n.t('starts', { ns: 'board', date }));
}
