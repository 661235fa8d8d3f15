import { FlashList } from '@shopify/flash-list';
import { canDispatch } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { FirstPullGate } from '@/components/FirstPullGate';
import { Header, type HeaderAction } from '@/components/Header';
import { IconTile } from '@/components/IconTile';
import { Screen, usePullToRefresh } from '@/components/Screen';
import { SyncBanner } from '@/components/SyncBanner';
import { UnderlinedTabs } from '@/components/UnderlinedTabs';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { InboxRow } from '../shared/InboxRow';
import type { NotificationItem } from './notificationItems';
import { PermissionBanner } from './PermissionBanner';
import { useNotificationActions } from './useNotificationActions';
import { useNotificationItems } from './useNotificationItems';

const TABS = ['all', 'moves', 'messages'] as const;
type Tab = (typeof TABS)[number];

function isOnTab({ subject }: NotificationItem, tab: Tab): boolean {
  return tab === 'all' || tab === (subject.type === 'message' ? 'messages' : 'moves');
}

export function NotificationsScreen() {
  const { t } = useTranslation('messages', { keyPrefix: 'notifications' });
  const user = useCurrentUser();
  const items = useNotificationItems();
  const { openItem, markAllRead } = useNotificationActions();
  const { syncNow } = useSyncStatus();
  const refreshProps = usePullToRefresh(syncNow);
  const [tab, setTab] = useState<Tab>('all');

  const tabItems = items.filter((item) => isOnTab(item, tab));
  const actions: HeaderAction[] = items.some((item) => item.isUnread)
    ? [{ icon: 'check-all', label: t('markAllRead'), onPress: markAllRead }]
    : [];

  const banner = (
    <>
      <SyncBanner />
      <UnderlinedTabs
        label={t('title')}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  return (
    <Screen
      header={<Header title={t('title')} actions={actions} />}
      banner={banner}
      isScrollable={tabItems.length === 0}
      isPadded={false}
      onRefresh={syncNow}
    >
      {tabItems.length === 0 ? (
        <FirstPullGate>
          <PermissionBanner />
          <EmptyState
            illustration="messages"
            title={t('empty.title')}
            message={t(canDispatch(user.role) ? 'empty.dispatcher' : 'empty.driver')}
          />
        </FirstPullGate>
      ) : (
        <FlashList
          key={tab}
          {...refreshProps}
          data={tabItems}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => (
            <InboxRow
              leading={<IconTile icon={item.icon} tone={item.tone} />}
              title={item.title}
              preview={item.preview}
              timestamp={item.timestamp}
              unreadLabel={item.isUnread ? t('unread') : null}
              onPress={() => openItem(item)}
            />
          )}
          ListHeaderComponent={PermissionBanner}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Screen>
  );
}
