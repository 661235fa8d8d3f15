import { useServices } from '@/context/ServicesContext';

/** In the order of the prompts: background location can be granted only after location. */
const PERMISSION_NAMES = ['location', 'backgroundLocation', 'camera', 'notifications'] as const;
export type MovePermissionName = (typeof PERMISSION_NAMES)[number];

/** The permissions that a move uses. None of them is required. */
export function useMovePermissions() {
  const { location, camera, notifications, reportError } = useServices();
  const permissions = {
    location: location.foregroundPermission,
    backgroundLocation: location.backgroundPermission,
    camera: camera.permission,
    notifications: notifications.permission,
  };

  async function isUndecided(name: MovePermissionName): Promise<boolean> {
    if (name === 'backgroundLocation' && (await permissions.location.getStatus()) === 'denied')
      return false;

    return (await permissions[name].getStatus()) === 'undetermined';
  }

  async function listUndecidedPermissions(): Promise<MovePermissionName[]> {
    const undecidedFlags = await Promise.all(PERMISSION_NAMES.map(isUndecided));

    return PERMISSION_NAMES.filter((_, index) => undecidedFlags[index]);
  }

  async function requestPermissions(names: MovePermissionName[]): Promise<void> {
    for (const name of names) {
      const canRequest =
        name !== 'backgroundLocation' || (await permissions.location.getStatus()) === 'granted';
      if (canRequest) await permissions[name].request().catch(reportError);
    }
  }

  return { listUndecidedPermissions, requestPermissions };
}
