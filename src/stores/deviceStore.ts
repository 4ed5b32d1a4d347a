import { create } from 'zustand';

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  /** True while the last write to the phone's storage has failed, usually for lack of space. */
  hasStorageError: boolean;
}

export const useDeviceStore = create<DeviceState>(() => ({
  isOnline: true,
  isForeground: true,
  hasStorageError: false,
}));
