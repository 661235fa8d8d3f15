import { useTranslation } from 'react-i18next';

import { createTabIcon } from '@/components/TabBar';
import { ActiveMoveScreen } from '@/screens/driver/move/ActiveMoveScreen';
import { TodayScreen } from '@/screens/driver/today/TodayScreen';

import { Tab } from './navigators';
import { TabNavigator } from './TabNavigator';

export function DriverTabs() {
  const { t } = useTranslation('shell');

  return (
    <TabNavigator>
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={{ title: t('tabs.today'), tabBarIcon: createTabIcon('calendar-check') }}
      />
      <Tab.Screen
        name="ActiveMove"
        component={ActiveMoveScreen}
        options={{ title: t('tabs.activeMove'), tabBarIcon: createTabIcon('truck-flatbed') }}
      />
    </TabNavigator>
  );
}
