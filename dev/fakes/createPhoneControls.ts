import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import type { Coordinates } from '@tiedown/domain';

import type { PermissionStatus } from '@/device/permission/types';
import type { StackParamList } from '@/navigation/routes';
import type { Session } from '@/session/createSession';

import type { createFakeDevice } from './createFakeDevice';
import type { createFakeNetwork } from './createFakeNetwork';

type Fakes = ReturnType<typeof createFakeDevice> & ReturnType<typeof createFakeNetwork>;

type PermissionName = 'camera' | 'location' | 'backgroundLocation' | 'notifications';

/** Builds the controls that app tests, screenshot scenes and the preview's panel share. */
export function createPhoneControls(fakes: Fakes, getSession: () => Session) {
  const { camera, location, notifications } = fakes;
  const navigationRef = createNavigationContainerRef<StackParamList>();
  const permissions = {
    camera: camera.permission,
    location: location.foregroundPermission,
    backgroundLocation: location.backgroundPermission,
    notifications: notifications.permission,
  };

  const controls = {
    navigate: <Name extends keyof StackParamList>(name: Name, params?: StackParamList[Name]) => {
      const routeNames = navigationRef.getRootState()?.routeNames ?? [];
      if (!routeNames.includes(name)) {
        throw new RangeError(`name must be one of ${routeNames.join(', ')}, received ${name}`);
      }

      navigationRef.dispatch(CommonActions.navigate(name, params, { pop: name === 'Tabs' }));
    },

    goBack: () => navigationRef.goBack(),

    /** Waits until the socket is connected, and runs a sync cycle to its end. */
    syncNow: async () => {
      await fakes.waitForSocket();
      await getSession().store.getState().runtime?.sync.syncNow();
    },

    setNetworkState: fakes.setNetworkState,

    /** `answer` is the user's choice in the system prompt of an undetermined permission. */
    setPermission: (
      name: PermissionName,
      status: PermissionStatus,
      answer?: 'granted' | 'denied',
    ) => permissions[name].setStatus(status, answer),

    setPosition: (position: Coordinates | null) => location.setPosition(position),

    showBarcode: (payload: string) => camera.showBarcode(payload),

    tapLastNotification: () => {
      const notification = notifications.shownNotifications.at(-1);
      if (!notification) throw new Error('tapLastNotification requires a shown notification');

      notifications.tapNotification(notification);
    },
  };

  return { controls, navigationRef, permissions };
}
