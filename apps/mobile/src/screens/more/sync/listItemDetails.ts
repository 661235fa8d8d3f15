import type { OutboxItem } from '@tiedown/domain';
import compact from 'lodash/compact';

import {
  formatDate,
  formatDateTime,
  formatFuelLevel,
  formatMarkDetails,
  formatMeterReading,
  formatPosition,
} from '@/formatting';
import { i18n } from '@/locales';

const t = i18n.getFixedT(null, 'capture');

function listOptionalDetails(item: OutboxItem): (string | false | null)[] {
  switch (item.entity) {
    case 'condition_report': {
      const { phase, marks, fuelPct, notes } = item.payload;

      return [
        t(`condition.title.${phase}`),
        ...(marks.length > 0 ? marks.map(formatMarkDetails) : [t('damage.none')]),
        formatMeterReading(item.payload),
        fuelPct !== null && t('condition.fuelLevel', { level: formatFuelLevel(fuelPct) }),
        notes,
      ];
    }
    case 'service_record': {
      const { type, description, confirmedAt } = item.payload;

      return [
        i18n.t(`serviceType.${type}`),
        description,
        confirmedAt && t('service.confirmedAt', { time: formatDateTime(confirmedAt) }),
      ];
    }
    case 'exception': {
      if (item.op !== 'create') return [item.payload.resolutionNote];

      const { reasonCode, description } = item.payload;
      return [reasonCode && i18n.t(`reasonCode.${reasonCode}`), description];
    }
    case 'expense':
      return 'date' in item.payload ? [formatDate(item.payload.date), item.payload.note] : [];
    case 'scan':
      return [i18n.t(`inputMethod.${item.payload.inputMethod}`), formatPosition(item.payload)];
    case 'signature':
      return [i18n.t(`signerRole.${item.payload.signerRole}`)];
    case 'stop_event':
      return item.op === 'create' ? [formatPosition(item.payload)] : [];
    default:
      return [];
  }
}

/** Lists, in the user's words, the content of `item` that `describeItem` leaves out. */
export function listItemDetails(item: OutboxItem): string[] {
  return compact(listOptionalDetails(item));
}
