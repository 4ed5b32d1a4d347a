import type { PermissionResponse } from 'expo';

import type { PermissionAdapter } from '@/adapters/types';

export function createPermissionAdapter(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): PermissionAdapter {
  return {
    async getPermission() {
      // Android reports an expired "Only this time" grant as denied, although it prompts again.
      const { granted, canAskAgain } = await getResponse();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      const { granted } = await requestResponse();
      return granted ? 'granted' : 'denied';
    },
  };
}
