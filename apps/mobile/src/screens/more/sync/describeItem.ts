import { findStop, findVehicle, type Move, type OutboxItem } from '@tiedown/domain';

import {
  formatExpenseCategory,
  formatMoney,
  formatStopTitle,
  formatVehicleLabel,
} from '@/formatting';
import { i18n } from '@/locales';

const t = i18n.getFixedT(null, 'sync', 'changes');

interface ItemDescription {
  title: string;
  /** What the item is about, such as a vehicle or an amount. */
  subject?: string;
}

function describeExpense({
  op,
  payload,
}: Extract<OutboxItem, { entity: 'expense' }>): ItemDescription {
  if (op === 'delete') return { title: t('expenseDeleted') };
  if ('status' in payload) return { title: t('expenseReviewed') };

  return {
    title: t('expense'),
    subject: `${formatExpenseCategory(payload.category)}, ${formatMoney(payload.amountMinor, payload.currency)}`,
  };
}

/** Names an outbox item in the user's words. `move` is undefined if the phone no longer has it. */
export function describeItem(item: OutboxItem, move: Move | undefined): ItemDescription {
  switch (item.entity) {
    case 'move':
      return {
        title: t(`move.${item.op}`),
        subject: item.op === 'delete' ? move?.customerName : item.payload.customerName,
      };
    case 'stop_event': {
      if (item.op === 'delete') return { title: t('checkInUndone') };

      const stop = move && findStop(move, item.payload.stopId);
      return {
        title: i18n.t(`stopEventType.${item.payload.type}`),
        subject: stop && formatStopTitle(stop),
      };
    }
    case 'scan':
    case 'condition_report':
    case 'service_record': {
      const vehicle = move && findVehicle(move, item.payload.vehicleId);
      return { title: t(item.entity), subject: vehicle && formatVehicleLabel(vehicle) };
    }
    case 'exception':
      return item.op === 'create'
        ? { title: t('exception'), subject: i18n.t(`exceptionType.${item.payload.type}`) }
        : { title: t('exceptionResolved') };
    case 'signature':
      return { title: t('signature'), subject: item.payload.signerName };
    case 'expense':
      return describeExpense(item);
    case 'conflict':
      return { title: t(item.op === 'update' ? 'conflict' : 'conflictDismissed') };
    case 'message':
      return item.op === 'create'
        ? { title: t('message'), subject: item.payload.body }
        : { title: t('messageUpdated') };
    default:
      return { title: t(item.entity) };
  }
}
