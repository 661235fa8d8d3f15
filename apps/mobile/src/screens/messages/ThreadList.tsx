import { FlashList } from '@shopify/flash-list';
import type { Thread } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { FLOATING_ACTION_CLEARANCE } from '@/components/FloatingActionButton';
import { usePullToRefresh } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import type { DetailPane } from '@/components/SplitView';
import { SPACING } from '@/constants/theme';
import { createTextMatcher } from '@/formatting';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { useThreadTitle } from './shared/useThreadTitle';
import { ThreadRow } from './ThreadRow';

export function ThreadList({ threads, pane }: { threads: Thread[]; pane: DetailPane }) {
  const { t } = useTranslation('messages');
  const getThreadTitle = useThreadTitle();
  const refreshProps = usePullToRefresh(useSyncStatus().syncNow);
  const [searchText, setSearchText] = useState('');

  const matchesSearch = createTextMatcher(searchText);
  const matchingThreads = threads.filter(({ driverId }) => matchesSearch(getThreadTitle(driverId)));

  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder={t('search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <FlashList
        {...refreshProps}
        data={matchingThreads}
        keyExtractor={(thread) => thread.driverId}
        renderItem={({ item }) => (
          <ThreadRow
            thread={item}
            isSelected={item.driverId === pane.selectedId}
            onPress={() => pane.showDetail(item.driverId)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t('noMatches.title')}
            message={t('noMatches.message')}
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  content: { paddingBottom: FLOATING_ACTION_CLEARANCE },
});
