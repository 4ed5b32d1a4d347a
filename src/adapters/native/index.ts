import Constants from 'expo-constants';

import { nativeCamera } from '@/adapters/native/camera';
import { createCrashlyticsReporter } from '@/adapters/native/crash-reporter';
import { decodeNativeImage } from '@/adapters/native/decode-image';
import { GoogleMap } from '@/adapters/native/GoogleMap';
import { nativeLocation } from '@/adapters/native/location';
import { nativePhotoStore } from '@/adapters/native/photo-store';
import { nativeSystem } from '@/adapters/native/system';
import { nativeTokenStore } from '@/adapters/native/token-store';
import type { Adapters } from '@/adapters/types';

export const nativeAdapters: Adapters = {
  apiUrl: Constants.expoConfig?.extra?.apiUrl as string,
  camera: nativeCamera,
  location: nativeLocation,
  StreetMap: GoogleMap,
  decodeImage: decodeNativeImage,
  photoStore: nativePhotoStore,
  tokenStore: nativeTokenStore,
  crashReporter: createCrashlyticsReporter(),
  system: nativeSystem,
};
