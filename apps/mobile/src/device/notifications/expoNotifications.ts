import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoPermission } from '../permission/expoPermission';
import type { Notifications } from './types';

const CHANNEL_ID = 'dispatch';

/** Android shows neither a notification nor the permission prompt until a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;

  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Tiedown',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

export function createExpoNotifications(): Notifications {
  // Without a handler, a notification is dropped while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  const permission = createExpoPermission(ExpoNotifications.getPermissionsAsync, async () => {
    await createChannel();

    return ExpoNotifications.requestPermissionsAsync();
  });

  return {
    permission,

    async show(notification) {
      if ((await permission.getStatus()) !== 'granted') return;

      await createChannel();
      await ExpoNotifications.scheduleNotificationAsync({
        content: { ...notification, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    onTap(handler) {
      function handleResponse({ notification }: ExpoNotifications.NotificationResponse) {
        // Otherwise the next subscriber would take this tap for the one that launched the app.
        ExpoNotifications.clearLastNotificationResponse();
        handler(notification.request.content.data);
      }

      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);

      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);

      return () => subscription.remove();
    },
  };
}
