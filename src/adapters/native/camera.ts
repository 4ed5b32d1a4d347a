import { Camera } from 'expo-camera';

import { CameraViewfinder } from '@/adapters/native/CameraViewfinder';
import { createPermissionAdapter } from '@/adapters/native/permission';
import type { CameraAdapter } from '@/adapters/types';

export const nativeCamera: CameraAdapter = {
  ...createPermissionAdapter(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync,
  ),
  Viewfinder: CameraViewfinder,
};
