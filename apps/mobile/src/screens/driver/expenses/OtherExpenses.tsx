import { listDriverExpenses, type Move } from '@tiedown/domain';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ExpenseRow } from '@/components/ExpenseRow';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useCurrentUser } from '@/hooks/useCurrentUser';

/** What the driver has already claimed on `move`, so that no receipt is entered twice. */
export function OtherExpenses({ move, excludedId }: { move: Move; excludedId?: string }) {
  const { t } = useTranslation('capture');
  const user = useCurrentUser();
  const expenses = listDriverExpenses(move, user.id).filter(({ id }) => id !== excludedId);

  return (
    <>
      <SectionHeader title={t('expense.otherExpenses')} />
      <Card isPadded={false}>
        {expenses.length === 0 && (
          <ListRow icon="receipt-text-outline" title={t('expense.noOtherExpenses')} />
        )}
        {expenses.map((expense, index) => (
          <Fragment key={expense.id}>
            {index > 0 && <Divider />}
            <ExpenseRow expense={expense} />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
