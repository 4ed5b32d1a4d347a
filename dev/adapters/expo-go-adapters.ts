import Constants from 'expo-constants';

import { nativeCamera } from '@/adapters/native/camera';
import { decodeNativeImage } from '@/adapters/native/decode-image';
import { nativeLocation } from '@/adapters/native/location';
import { nativePhotoStore } from '@/adapters/native/photo-store';
import { nativeSystem } from '@/adapters/native/system';
import { nativeTokenStore } from '@/adapters/native/token-store';
import type { Adapters } from '@/adapters/types';

import { createSharedAdapters } from './shared-adapters';

export function createExpoGoAdapters(): Adapters {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return {
    ...createSharedAdapters(hostname),
    camera: nativeCamera,
    location: nativeLocation,
    decodeImage: decodeNativeImage,
    photoStore: nativePhotoStore,
    tokenStore: nativeTokenStore,
    system: nativeSystem,
  };
}
