import type { DepartureBlocker } from '@tiedown/domain';
import compact from 'lodash/compact';

import { i18n } from '@/locales';

const t = i18n.getFixedT(null, 'driver', 'depart');

/** Returns "1 scan and 2 condition reports left", or null when nothing is. */
export function describeBlockers(blockers: DepartureBlocker[]): string | null {
  const countBlockers = (type: DepartureBlocker['type']) =>
    blockers.filter((blocker) => blocker.type === type).length;
  const scanCount = countBlockers('scan_missing');
  const reportCount = countBlockers('condition_report_missing');

  const tasks = compact([
    scanCount > 0 && t('scans', { count: scanCount }),
    reportCount > 0 && t('reports', { count: reportCount }),
    countBlockers('signature_missing') > 0 && t('signature'),
  ]);

  const last = tasks.pop();
  if (!last) return null;

  return t('remaining', {
    tasks: tasks.length > 0 ? t('pair', { first: tasks.join(', '), last }) : last,
  });
}
