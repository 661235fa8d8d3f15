import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotifications } from './expoNotifications';

let mockLastResponse = null;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: () => (mockLastResponse = null),
  getLastNotificationResponse: () => mockLastResponse,
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = { title: 'New move assigned', body: 'TD-1001', data: { moveId: '1' } };
const RESPONSE = { notification: { request: { content: NOTIFICATION } } };

test('presents notifications while the app is in the foreground', async () => {
  createExpoNotifications();

  const [{ handleNotification }] = ExpoNotifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('schedules a notification for immediate delivery', async () => {
  await createExpoNotifications().show(NOTIFICATION);

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: expect.objectContaining(NOTIFICATION),
    trigger: { channelId: 'dispatch' },
  });
});

test('schedules nothing without permission', async () => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await createExpoNotifications().show(NOTIFICATION);

  expect(ExpoNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('creates a channel for the permission prompt on Android only', async () => {
  await createExpoNotifications().permission.request();

  expect(ExpoNotifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});

test("passes a tapped notification's data to the handler", () => {
  const handler = jest.fn();
  createExpoNotifications().onTap(handler);

  const [listener] = ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener(RESPONSE);

  expect(handler).toHaveBeenCalledWith(NOTIFICATION.data);
});

test('reports the tap that launched the app to the first subscriber only', () => {
  mockLastResponse = RESPONSE;
  const notifications = createExpoNotifications();
  const handler = jest.fn();

  notifications.onTap(handler);
  notifications.onTap(handler);

  expect(handler.mock.calls).toEqual([[NOTIFICATION.data]]);
});
