import type { Thread } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { FirstPullGate } from '@/components/FirstPullGate';
import { Screen } from '@/components/Screen';
import { SyncBanner } from '@/components/SyncBanner';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { useThreads } from '../shared/useThreads';
import { MessageList } from './MessageList';
import { ThreadFooter } from './ThreadFooter';
import { ThreadHeader } from './ThreadHeader';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useMarkReadWhileVisible } from './useMarkReadWhileVisible';

const NO_MESSAGES: Omit<Thread, 'driverId'> = { messages: [], unreadMessages: [] };

export function ThreadView({ driverId }: { driverId: string }) {
  const { t } = useTranslation('messages');
  const isOwnThread = useCurrentUser().id === driverId;
  const { hasPulled, isOnline, failedCount } = useSyncStatus();
  const storedThread = useThreads().find((candidate) => candidate.driverId === driverId);
  const thread = storedThread ?? { ...NO_MESSAGES, driverId };

  useMarkReadWhileVisible(thread.unreadMessages);

  // Each bubble shows its own progress, and the banner would flash with every message sent or read.
  const hasSyncProblem = !isOnline || failedCount > 0;

  return (
    <Screen
      header={<ThreadHeader driverId={driverId} />}
      banner={hasSyncProblem && <SyncBanner />}
      footer={hasPulled && <ThreadFooter thread={thread} />}
      isScrollable={false}
    >
      {storedThread ? (
        <MessageList thread={storedThread} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
          <FirstPullGate skeleton={<ThreadSkeleton />}>
            <EmptyState
              illustration="messages"
              title={t('empty.title')}
              message={t(isOwnThread ? 'empty.driver' : 'empty.thread')}
            />
          </FirstPullGate>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
});
