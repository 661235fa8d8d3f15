import { OrganisationSettingsScreen } from '@/screens/admin/settings/OrganisationSettingsScreen';
import { InviteUserScreen } from '@/screens/admin/users/InviteUserScreen';
import { UserDetailScreen } from '@/screens/admin/users/UserDetailScreen';
import { UsersScreen } from '@/screens/admin/users/UsersScreen';
import { TodayScreen } from '@/screens/driver/today/TodayScreen';

import { Stack } from './navigators';

/** The stack screens of administrators alone. */
export const adminScreens = (
  <Stack.Group>
    <Stack.Screen name="MyMoves" component={TodayScreen} />
    <Stack.Screen name="Users" component={UsersScreen} />
    <Stack.Screen name="InviteUser" component={InviteUserScreen} />
    <Stack.Screen name="UserDetail" component={UserDetailScreen} />
    <Stack.Screen name="OrganisationSettings" component={OrganisationSettingsScreen} />
  </Stack.Group>
);
