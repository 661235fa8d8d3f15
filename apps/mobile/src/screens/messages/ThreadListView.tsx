import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { FirstPullGate } from '@/components/FirstPullGate';
import { FloatingActionButton } from '@/components/FloatingActionButton';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SplitView, useDetailPane } from '@/components/SplitView';
import { SyncBanner } from '@/components/SyncBanner';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { useThreads } from './shared/useThreads';
import { ThreadView } from './thread/ThreadView';
import { ThreadList } from './ThreadList';

export function ThreadListView() {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const threads = useThreads();
  const { syncNow } = useSyncStatus();
  const pane = useDetailPane(openThreadScreen);
  const { selectedId } = pane;
  const hasThreads = threads.length > 0;

  function openThreadScreen(userId: string) {
    const messageId = threads.find(({ driverId }) => driverId === userId)?.messages.at(-1)?.id;

    navigation.navigate('Thread', { userId, messageId });
  }

  const composeAction = {
    icon: 'pencil-outline' as const,
    label: t('compose.title'),
    onPress: () => navigation.navigate('Compose'),
  };

  return (
    <SplitView
      pane={pane}
      detail={selectedId && <ThreadView key={selectedId} driverId={selectedId} />}
      placeholder={
        hasThreads && (
          <EmptyState
            illustration="messages"
            title={t('noSelection.title')}
            message={t('noSelection.message')}
          />
        )
      }
    >
      <Screen
        header={<Header title={t('title')} />}
        banner={<SyncBanner />}
        floatingAction={hasThreads && <FloatingActionButton {...composeAction} />}
        isScrollable={!hasThreads}
        isPadded={false}
        onRefresh={syncNow}
      >
        {hasThreads ? (
          <ThreadList threads={threads} pane={pane} />
        ) : (
          <FirstPullGate>
            <EmptyState
              illustration="messages"
              title={t('empty.title')}
              message={t('empty.dispatcher')}
              action={composeAction}
            />
          </FirstPullGate>
        )}
      </Screen>
    </SplitView>
  );
}
