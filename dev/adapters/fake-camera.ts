import type { CameraAdapter, PermissionStatus } from '@/adapters/types';

import { waitForDuration } from './delay';
import { getDeviceCondition } from './device-conditions';
import { SceneViewfinder } from './SceneViewfinder';

/** How long the simulated user takes to accept the system's prompt. */
const PROMPT_DURATION_MS = 4000;

export function createFakeCamera(): CameraAdapter {
  const condition = getDeviceCondition('camera');
  let status: PermissionStatus =
    condition === 'denied' || condition === 'undetermined' ? condition : 'granted';

  async function requestPermission(): Promise<PermissionStatus> {
    if (status === 'undetermined') {
      await waitForDuration(PROMPT_DURATION_MS);
      status = 'granted';
    }
    return status;
  }

  return { getPermission: async () => status, requestPermission, Viewfinder: SceneViewfinder };
}
