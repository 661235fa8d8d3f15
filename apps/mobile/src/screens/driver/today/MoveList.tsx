import { FlashList } from '@shopify/flash-list';
import type { Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { useHasColumns } from '@/components/Columns';
import { usePullToRefresh } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SPACING } from '@/constants/theme';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { MoveNotices } from '../shared/MoveNotices';
import { useMoveGroups } from '../shared/useMoveGroups';
import { EmptyMoveList } from './EmptyMoveList';
import { InProgressMoveCard } from './InProgressMoveCard';
import { MoveCard } from './MoveCard';

const GROUP_NAMES = ['inProgress', 'assigned', 'done'] as const;

/** A group's name stands for its heading. */
type Row = (typeof GROUP_NAMES)[number] | Move;

function MoveListRow({ row }: { row: Row }) {
  const { t } = useTranslation('driver');

  if (typeof row === 'string') return <SectionHeader title={t(`today.groups.${row}`)} />;

  return row.status === 'in_progress' ? <InProgressMoveCard move={row} /> : <MoveCard move={row} />;
}

export function MoveList() {
  const { syncNow } = useSyncStatus();
  const refreshProps = usePullToRefresh(syncNow);
  const groups = useMoveGroups();
  const columnCount = useHasColumns() ? 2 : 1;
  const rows = GROUP_NAMES.flatMap((name): Row[] =>
    groups[name].length > 0 ? [name, ...groups[name]] : [],
  );

  function isFullWidthRow(row: Row): boolean {
    if (typeof row === 'string' || row.status === 'in_progress') return true;

    return GROUP_NAMES.some((name) => groups[name].length === 1 && groups[name].includes(row));
  }

  if (rows.length === 0) {
    return (
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={styles.empty}
      >
        <View style={[styles.notices, styles.noticesAboveEmptyState]}>
          <MoveNotices />
        </View>
        <EmptyMoveList onRefresh={refreshProps.onRefresh} />
      </ScrollView>
    );
  }

  return (
    <FlashList
      {...refreshProps}
      data={rows}
      numColumns={columnCount}
      overrideItemLayout={(layout, row) => {
        layout.span = isFullWidthRow(row) ? columnCount : 1;
      }}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => (typeof row === 'string' ? 'heading' : row.status)}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <MoveListRow row={item} />
        </View>
      )}
      ListHeaderComponent={<MoveNotices />}
      ListHeaderComponentStyle={styles.notices}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // Each row adds half of the gap between columns, which completes the screen margin.
  content: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  row: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
  notices: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  noticesAboveEmptyState: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  empty: { flexGrow: 1 },
});
