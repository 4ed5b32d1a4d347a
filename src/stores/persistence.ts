import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions, type StateStorage } from 'zustand/middleware';

import { useDeviceStore } from '@/stores/deviceStore';

const storage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: (key, value) =>
    AsyncStorage.setItem(key, value).then(
      () => useDeviceStore.setState({ hasStorageError: false }),
      () => useDeviceStore.setState({ hasStorageError: true }),
    ),
};

/** A store that raises `version` must also override `migrate`. */
export function createPersistOptions<State, Persisted = State>(
  name: string,
  version: number,
): PersistOptions<State, Persisted> {
  return {
    name: `fogline.${name}`,
    version,
    storage: createJSONStorage(() => storage),
    skipHydration: true,
    // Without `migrate`, zustand discards the state of another version and overwrites it.
    migrate(_state, storedVersion): never {
      throw new Error(
        `Store "${name}" has no migration from version ${storedVersion} to ${version}`,
      );
    },
  };
}
