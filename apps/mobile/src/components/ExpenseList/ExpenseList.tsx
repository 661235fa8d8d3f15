import { useNavigation } from '@react-navigation/native';
import { listDriverExpenses, type Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ExpenseCard } from '@/components/ExpenseCard';
import { ListRow } from '@/components/ListRow';
import { SPACING } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/useCurrentUser';

/** The signed-in driver's expenses on a move, with their totals and a button to add one. */
export function ExpenseList({ move }: { move: Move }) {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const expenses = listDriverExpenses(move, useCurrentUser().id);

  return (
    <View style={styles.list}>
      <Button
        variant="outline"
        icon="plus"
        label={t('expense.add')}
        onPress={() => navigation.navigate('Expense', { moveId: move.id })}
      />
      {expenses.length > 0 ? (
        <ExpenseCard expenses={expenses} />
      ) : (
        <ListRow
          isPadded={false}
          icon="receipt-text-outline"
          tone="primary"
          hasIconTile
          title={t('expense.emptyTitle')}
          subtitle={t('expense.emptyMessage')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
