import type { LocalNotification } from '@/device/notifications/types';

import { createFakePermission } from './createFakePermission';

type TapHandler = (data: unknown) => void;

export function createFakeNotifications() {
  const permission = createFakePermission();
  const shownNotifications: LocalNotification[] = [];
  const tapHandlers = new Set<TapHandler>();

  return {
    permission,
    shownNotifications,

    show(notification: LocalNotification) {
      if (permission.isGranted()) shownNotifications.push(notification);

      return Promise.resolve();
    },

    onTap(handler: TapHandler) {
      tapHandlers.add(handler);

      return () => void tapHandlers.delete(handler);
    },

    tapNotification({ data }: LocalNotification) {
      for (const handler of tapHandlers) handler(data);
    },
  };
}
