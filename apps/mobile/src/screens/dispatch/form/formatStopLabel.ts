import type { StopPlan } from '@tiedown/domain';

import { formatStopTitle } from '@/formatting';
import { i18n } from '@/locales';

/** Returns "2. Lakeside Jackson", or "2. Drop-off" for a stop with no address yet. */
export function formatStopLabel(stop: StopPlan): string {
  const name = formatStopTitle(stop) || i18n.t(`stopKind.${stop.kind}`);

  return i18n.t('stops.title', { ns: 'moveForm', position: stop.seq, name });
}
