import type { PermissionResponse } from 'expo';

import type { Permission } from './types';

type PermissionCall = () => Promise<PermissionResponse>;

export function createExpoPermission(
  getPermission: PermissionCall,
  requestPermission: PermissionCall,
): Permission {
  return {
    // Android reports notifications as denied before the first prompt, so `status` is not used.
    async getStatus() {
      const { granted, canAskAgain } = await getPermission();
      if (granted) return 'granted';

      return canAskAgain ? 'undetermined' : 'denied';
    },

    async request() {
      const { granted } = await requestPermission();

      return granted ? 'granted' : 'denied';
    },
  };
}
