import { useDeviceStore } from '@/stores/deviceStore';

export function useIsOnline(): boolean {
  return useDeviceStore((state) => state.isOnline);
}

export function useHasStorageError(): boolean {
  return useDeviceStore((state) => state.hasStorageError);
}
