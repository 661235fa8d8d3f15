import { ChangePasswordScreen } from '@/screens/account/ChangePasswordScreen';
import { ProfileScreen } from '@/screens/account/ProfileScreen';
import { DocumentsScreen } from '@/screens/documents/DocumentsScreen';
import { ScannerHelpScreen } from '@/screens/more/scanner/ScannerHelpScreen';
import { SettingsScreen } from '@/screens/more/settings/SettingsScreen';
import { NotificationsScreen } from '@/screens/messages/notifications/NotificationsScreen';
import { ThreadScreen } from '@/screens/messages/thread/ThreadScreen';
import { SyncStatusScreen } from '@/screens/more/sync/SyncStatusScreen';
import { PhotoViewerScreen } from '@/screens/photos/PhotoViewerScreen';

import { Stack } from './navigators';

/** The stack screens of every role. */
export const sharedScreens = (
  <Stack.Group>
    <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ScannerHelp" component={ScannerHelpScreen} />
    <Stack.Screen name="Thread" component={ThreadScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="Documents" component={DocumentsScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ animation: 'fade', fullScreenGestureEnabled: false }}
    />
  </Stack.Group>
);
