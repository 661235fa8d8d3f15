import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { createTabIcon, TabBar } from '@/components/TabBar';
import { useNotificationTaps } from '@/notifications/useNotificationTaps';
import { MessagesScreen } from '@/screens/messages/MessagesScreen';
import { useUnreadMessageCount } from '@/screens/messages/shared/useThreads';
import { MoreScreen } from '@/screens/more/MoreScreen';

import { SCREEN_OPTIONS, Tab } from './navigators';

/** Shows a role's own tabs, passed as `children`, and then the two that every role has. */
export function TabNavigator({ children }: PropsWithChildren) {
  const { t } = useTranslation('shell');
  const unreadCount = useUnreadMessageCount();
  useNotificationTaps();

  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      {children}
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={{
          title: t('tabs.messages'),
          tabBarIcon: createTabIcon('message-text'),
          tabBarBadge: unreadCount,
        }}
      />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={{ title: t('tabs.more'), tabBarIcon: createTabIcon('dots-horizontal-circle') }}
      />
    </Tab.Navigator>
  );
}
