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
import { useCaptureDrafts } from '@/screens/driver/drafts/useCaptureDrafts';
import type { Change } from '@/sync/changes';

import { ChangeCard } from './ChangeCard';
import { DiscardSheet } from './DiscardSheet';
import { DraftCard } from './DraftCard';
import { SyncSummaryCard } from './SyncSummaryCard';

/** A string is a section's title. */
function buildSection(title: string, changes: Change[]): (string | Change)[] {
  return changes.length > 0 ? [title, ...changes] : [];
}

export function SyncStatusScreen() {
  const { t } = useTranslation(['sync', 'capture']);
  const { isSyncing, syncNow } = useSyncStatus();
  const { pendingChanges, failedChanges } = useChanges();
  const drafts = useCaptureDrafts();
  const [changeToDiscard, setChangeToDiscard] = useState<Change | null>(null);
  const rows = [
    ...buildSection(t('failedSection'), failedChanges),
    ...buildSection(t('pendingSection'), pendingChanges),
  ];

  // Syncing resolves neither a rejected change nor a draft, so their cards hold the primary action.
  const needsDecision = failedChanges.length > 0 || drafts.length > 0;

  const listHeader = (
    <View style={styles.header}>
      <SyncSummaryCard />
      {drafts.length > 0 && <SectionHeader title={t('capture:draft.section')} />}
      {drafts.map((draft) => (
        <DraftCard key={draft.key} draft={draft} />
      ))}
    </View>
  );

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={
        <Button
          variant={needsDecision ? 'outline' : 'primary'}
          icon="sync"
          label={t('syncNow')}
          isLoading={isSyncing}
          onPress={syncNow}
        />
      }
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
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          drafts.length === 0 ? (
            <EmptyState
              illustration="truck"
              title={t('empty.title')}
              message={t('empty.message')}
            />
          ) : null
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
  header: { gap: SPACING.sm },
  row: { paddingTop: SPACING.sm },
});
