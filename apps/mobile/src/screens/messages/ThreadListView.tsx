import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { FirstPullGate } from '@/components/FirstPullGate';
import { FloatingActionButton } from '@/components/FloatingActionButton';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SyncBanner } from '@/components/SyncBanner';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { useThreads } from './shared/useThreads';
import { ThreadList } from './ThreadList';

export function ThreadListView() {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const threads = useThreads();
  const { syncNow } = useSyncStatus();
  const hasThreads = threads.length > 0;

  const composeAction = {
    icon: 'pencil-outline' as const,
    label: t('compose.title'),
    onPress: () => navigation.navigate('Compose'),
  };

  return (
    <Screen
      header={<Header title={t('title')} />}
      banner={<SyncBanner />}
      floatingAction={hasThreads && <FloatingActionButton {...composeAction} />}
      isScrollable={!hasThreads}
      isPadded={false}
      onRefresh={syncNow}
    >
      {hasThreads ? (
        <ThreadList threads={threads} />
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
  );
}
