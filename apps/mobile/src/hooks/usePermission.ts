import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Permission, PermissionStatus } from '@/device/permission/types';

/**
 * Tracks `permission`, whose `status` is null until the first read. It is read again when the app
 * returns to the foreground, because the user may have changed it in the system settings.
 */
export function usePermission(permission: Permission) {
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const refreshStatus = () => void permission.getStatus().then(setStatus);

    refreshStatus();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshStatus();
    });

    return () => subscription.remove();
  }, [permission]);

  const requestPermission = useCallback(async () => {
    const answer = await permission.request();
    setStatus(answer);

    return answer;
  }, [permission]);

  return { status, requestPermission };
}
