import { FlashList } from '@shopify/flash-list';
import { listDriverExpenses } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useHasColumns } from '@/components/Columns';
import { EmptyState } from '@/components/EmptyState';
import { ExpenseCard } from '@/components/ExpenseCard';
import { FirstPullGate } from '@/components/FirstPullGate';
import { Header } from '@/components/Header';
import { Screen, usePullToRefresh } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SyncBanner } from '@/components/SyncBanner';
import { SPACING } from '@/constants/theme';
import { formatMoveReference, formatMoveTitle } from '@/formatting';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { ScreenProps } from '@/navigation/routes';

import { ExpensesSkeleton } from './ExpensesSkeleton';
import { useExpenseMoves } from './useExpenseMoves';

export function ExpensesScreen({ navigation }: ScreenProps<'Expenses'>) {
  const { t } = useTranslation('capture');
  const user = useCurrentUser();
  const moves = useExpenseMoves();
  const { syncNow } = useSyncStatus();
  const refreshProps = usePullToRefresh(syncNow);
  const hasColumns = useHasColumns();

  const hasMoves = moves.length > 0;
  const groups = moves
    .map((move) => ({ move, expenses: listDriverExpenses(move, user.id) }))
    .filter(({ expenses }) => expenses.length > 0);
  const columnCount = hasColumns && groups.length > 1 ? 2 : 1;

  return (
    <Screen
      isScrollable={groups.length === 0}
      isPadded={false}
      isFullWidth={columnCount > 1}
      onRefresh={syncNow}
      header={<Header title={t('expense.listTitle')} />}
      banner={<SyncBanner />}
      footer={
        hasMoves && (
          <Button
            icon="plus"
            label={t('expense.add')}
            onPress={() => navigation.navigate('Expense')}
          />
        )
      }
    >
      {groups.length === 0 && (
        <FirstPullGate skeleton={<ExpensesSkeleton />}>
          <EmptyState
            illustration="receipts"
            title={t('expense.emptyTitle')}
            message={t(hasMoves ? 'expense.emptyMessage' : 'expense.noMoveMessage')}
          />
        </FirstPullGate>
      )}
      {groups.length > 0 && (
        <FlashList
          {...refreshProps}
          data={groups}
          numColumns={columnCount}
          keyExtractor={({ move }) => move.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          renderItem={({ item: { move, expenses } }) => (
            <View style={styles.group}>
              <SectionHeader title={formatMoveTitle(move)} detail={formatMoveReference(move)} />
              <ExpenseCard expenses={expenses} />
            </View>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Each group adds half of the gap between columns, which completes the screen margin.
  list: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.md },
  group: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.lg },
});
