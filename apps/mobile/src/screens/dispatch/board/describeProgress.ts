import { findNextStop, listActiveStops } from '@tiedown/domain';

import { formatDayTime, formatRelativeDate, joinDetails } from '@/formatting';
import { preventLineBreaks } from '@/formatting/preventLineBreaks';
import { i18n } from '@/locales';

import type { BoardRow } from './boardRows';

type MoveWithEta = Pick<BoardRow, 'move' | 'eta'>;

export interface ProgressTexts {
  /** "Stop 2 of 3", or the date on which the move is planned or was closed. */
  stageText?: string | null;
  /** "ETA 1:25 PM". */
  etaText?: string | null;
}

export function getProgressTexts({ move, eta }: MoveWithEta): ProgressTexts {
  if (move.closedAt) return { stageText: formatRelativeDate(move.closedAt) };

  const stops = listActiveStops(move);
  const nextStop = findNextStop(move);
  if (!nextStop) return {};

  const time = eta && preventLineBreaks(formatDayTime(eta, nextStop.timeZone));
  const etaText = time && i18n.t('format.eta', { time });
  if (move.status === 'in_progress') {
    const position = stops.indexOf(nextStop) + 1;
    return { stageText: i18n.t('stopPosition', { position, total: stops.length }), etaText };
  }
  if (etaText) return { etaText };

  const date = move.plannedDate && formatRelativeDate(move.plannedDate);
  return { stageText: date && i18n.t('starts', { ns: 'board', date }) };
}

/** Returns the progress texts as one line, such as "Stop 2 of 3 · ETA 1:25 PM". */
export function describeProgress(row: MoveWithEta): string {
  const { stageText, etaText } = getProgressTexts(row);

  return joinDetails([stageText, etaText]);
}
