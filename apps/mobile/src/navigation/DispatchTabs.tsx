import { useTranslation } from 'react-i18next';

import { createTabIcon } from '@/components/TabBar';
import { BoardScreen } from '@/screens/dispatch/board/BoardScreen';
import { EventFeedScreen } from '@/screens/dispatch/events/EventFeedScreen';
import { LiveMapScreen } from '@/screens/dispatch/liveMap/LiveMapScreen';

import { Tab } from './navigators';
import { TabNavigator } from './TabNavigator';

export function DispatchTabs() {
  const { t } = useTranslation('shell');

  return (
    <TabNavigator>
      <Tab.Screen
        name="Board"
        component={BoardScreen}
        options={{ title: t('tabs.board'), tabBarIcon: createTabIcon('view-list') }}
      />
      <Tab.Screen
        name="LiveMap"
        component={LiveMapScreen}
        options={{ title: t('tabs.liveMap'), tabBarIcon: createTabIcon('map-marker-radius') }}
      />
      <Tab.Screen
        name="Events"
        component={EventFeedScreen}
        options={{ title: t('tabs.events'), tabBarIcon: createTabIcon('timeline-clock') }}
      />
    </TabNavigator>
  );
}
