import type { PermissionResponse } from 'expo';

import type { Permission } from './types';

type ReadPermission = () => Promise<PermissionResponse>;

export function createExpoPermission(get: ReadPermission, request: ReadPermission): Permission {
  return {
    // Android reports notifications as denied before the first prompt, so `status` is not used.
    async getStatus() {
      const { granted, canAskAgain } = await get();
      if (granted) return 'granted';

      return canAskAgain ? 'undetermined' : 'denied';
    },

    async request() {
      const { granted } = await request();

      return granted ? 'granted' : 'denied';
    },
  };
}
