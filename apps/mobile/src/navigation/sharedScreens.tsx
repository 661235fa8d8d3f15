import { ChangePasswordScreen } from '@/screens/account/ChangePasswordScreen';
import { ProfileScreen } from '@/screens/account/ProfileScreen';

import { BlankScreen } from './BlankScreen';
import { Stack } from './navigators';

/** The stack screens of every role. */
export const sharedScreens = (
  <Stack.Group>
    <Stack.Screen name="SyncStatus" component={BlankScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
  </Stack.Group>
);
