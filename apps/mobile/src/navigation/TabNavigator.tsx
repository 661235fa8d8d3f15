import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { createTabIcon, TabBar } from '@/components/TabBar';
import { useNotificationTaps } from '@/notifications/useNotificationTaps';
import { MoreScreen } from '@/screens/more/MoreScreen';

import { BlankScreen } from './BlankScreen';
import { SCREEN_OPTIONS, Tab } from './navigators';

/** Shows a role's own tabs, passed as `children`, and then the two that every role has. */
export function TabNavigator({ children }: PropsWithChildren) {
  const { t } = useTranslation('shell');
  useNotificationTaps();

  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      {children}
      <Tab.Screen
        name="Messages"
        component={BlankScreen}
        options={{ title: t('tabs.messages'), tabBarIcon: createTabIcon('message-text') }}
      />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={{ title: t('tabs.more'), tabBarIcon: createTabIcon('dots-horizontal-circle') }}
      />
    </Tab.Navigator>
  );
}
