import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { Move } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { FirstPullGate } from '@/components/FirstPullGate';
import { usePullToRefresh } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SPACING } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { MoveNotices } from '../shared/MoveNotices';
import { useMoveGroups } from '../shared/useMoveGroups';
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

/** Before the first pull an empty list means nothing, so the state of that pull is shown. */
function EmptyMoveList({ onRefresh }: { onRefresh: () => void }) {
  const { t } = useTranslation(['driver', 'board']);
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';

  return (
    <FirstPullGate>
      <EmptyState
        illustration="truck"
        title={t('today.empty.title')}
        message={t(isAdmin ? 'today.empty.adminMessage' : 'today.empty.message')}
        action={
          isAdmin
            ? {
                label: t('board:createMove'),
                icon: 'plus',
                onPress: () => navigation.navigate('MoveForm'),
              }
            : { label: t('today.empty.action'), icon: 'refresh', onPress: onRefresh }
        }
      />
    </FirstPullGate>
  );
}

export function MoveList() {
  const { syncNow } = useSyncStatus();
  const refreshProps = usePullToRefresh(syncNow);
  const groups = useMoveGroups();
  const rows = GROUP_NAMES.flatMap((name): Row[] =>
    groups[name].length > 0 ? [name, ...groups[name]] : [],
  );

  if (rows.length === 0) {
    return (
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={styles.empty}
      >
        <View style={[styles.content, styles.notices]}>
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
  content: { padding: SPACING.lg, paddingTop: SPACING.sm },
  notices: { gap: SPACING.sm },
  row: { paddingTop: SPACING.sm },
  empty: { flexGrow: 1 },
});
