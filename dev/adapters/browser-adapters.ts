import type { Adapters, TokenStore } from '@/adapters/types';

import { createBrowserPhotoStore } from './browser-photo-store';
import { createBrowserSystem } from './browser-system';
import { decodeBrowserImage } from './decode-browser-image';
import { getDeviceCondition } from './device-conditions';
import { createFakeCamera } from './fake-camera';
import { createFakeLocation } from './fake-location';
import { createSharedAdapters } from './shared-adapters';

const TOKEN_KEY = 'fogline.token';

export function createBrowserAdapters(): Adapters {
  const { photoStore, photosLoaded } = createBrowserPhotoStore();
  const tokenStore: TokenStore = {
    // Start-up waits for the token, so the stored photos are ready before the first screen.
    getToken: () => photosLoaded.then(() => localStorage.getItem(TOKEN_KEY)),
    setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  };

  return {
    ...createSharedAdapters(window.location.hostname, getDeviceCondition('apiPort')),
    camera: createFakeCamera(),
    location: createFakeLocation(),
    decodeImage: decodeBrowserImage,
    photoStore,
    tokenStore,
    system: createBrowserSystem(),
  };
}
