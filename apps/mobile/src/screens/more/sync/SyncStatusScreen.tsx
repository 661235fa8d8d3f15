import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { SPACING } from '@/constants/theme';
import { useChanges } from '@/hooks/useChanges';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { Change } from '@/sync/changes';

import { ChangeCard } from './ChangeCard';
import { DiscardSheet } from './DiscardSheet';
import { SyncSummaryCard } from './SyncSummaryCard';

/** A string is a section's title. */
function buildSection(title: string, changes: Change[]): (string | Change)[] {
  return changes.length > 0 ? [title, ...changes] : [];
}

export function SyncStatusScreen() {
  const { t } = useTranslation('sync');
  const { isSyncing, syncNow } = useSyncStatus();
  const { pendingChanges, failedChanges } = useChanges();
  const [changeToDiscard, setChangeToDiscard] = useState<Change | null>(null);
  const rows = [
    ...buildSection(t('failedSection'), failedChanges),
    ...buildSection(t('pendingSection'), pendingChanges),
  ];

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={<Button icon="sync" label={t('syncNow')} isLoading={isSyncing} onPress={syncNow} />}
      isScrollable={false}
    >
      <FlashList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : `${row.status}-${row.id}`)}
        getItemType={(row) => (typeof row === 'string' ? 'heading' : row.status)}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {typeof row === 'string' ? (
              <SectionHeader title={row} />
            ) : (
              <ChangeCard change={row} onDiscard={() => setChangeToDiscard(row)} />
            )}
          </View>
        )}
        ListHeaderComponent={<SyncSummaryCard />}
        ListEmptyComponent={
          <EmptyState illustration="truck" title={t('empty.title')} message={t('empty.message')} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {changeToDiscard && (
        <DiscardSheet change={changeToDiscard} onClose={() => setChangeToDiscard(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  row: { paddingTop: SPACING.sm },
});
