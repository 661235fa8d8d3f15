import type { Role } from '@tiedown/domain';
import type { ComponentType } from 'react';

import { adminScreens } from './adminScreens';
import { dispatchScreens } from './dispatchScreens';
import { DispatchTabs } from './DispatchTabs';
import { driverScreens } from './driverScreens';
import { DriverTabs } from './DriverTabs';
import { SCREEN_OPTIONS, Stack } from './navigators';
import { sharedScreens } from './sharedScreens';

function DriverNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={DriverTabs} />
      {driverScreens}
      {sharedScreens}
    </Stack.Navigator>
  );
}

function DispatcherNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={DispatchTabs} />
      {dispatchScreens}
      {sharedScreens}
    </Stack.Navigator>
  );
}

function AdminNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={DispatchTabs} />
      {adminScreens}
      {dispatchScreens}
      {driverScreens}
      {sharedScreens}
    </Stack.Navigator>
  );
}

export const NAVIGATOR_BY_ROLE: Record<Role, ComponentType> = {
  driver: DriverNavigator,
  dispatcher: DispatcherNavigator,
  admin: AdminNavigator,
};
