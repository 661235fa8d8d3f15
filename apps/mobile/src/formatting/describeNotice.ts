import { i18n } from '@/locales';
import type { Notice } from '@/sync/notices';

import { formatExpenseCategory } from './formatExpenseCategory';
import { joinDetails } from './joinDetails';
import { formatMoveReference } from './moves';
import { formatMoney } from './numbers';

const t = i18n.getFixedT(null, 'sync', 'notices');

/** Returns a notice in the driver's words: a title, and one line per detail. */
export function describeNotice(notice: Notice): { title: string; lines: string[] } {
  const reference = formatMoveReference(notice);

  switch (notice.kind) {
    case 'edited':
      return {
        title: t('edited', { reference }),
        lines: notice.edits.map(({ type, label }) => t(`edits.${type}`, { label })),
      };
    case 'expense_decided': {
      const { status, category, amountMinor, currency, rejectionReason } = notice.expense;

      return {
        title: t(status === 'approved' ? 'expenseApproved' : 'expenseRejected', { reference }),
        lines: [
          joinDetails([
            formatExpenseCategory(category),
            formatMoney(amountMinor, currency),
            rejectionReason,
          ]),
        ],
      };
    }
    default:
      return { title: t(notice.kind, { reference }), lines: [notice.customerName] };
  }
}
