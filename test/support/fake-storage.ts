import { delayResult } from './delay';
import { phone } from './phone';

/** AsyncStorage runs operations in order on another thread, so they land after file operations. */
async function waitForStorage(operation: 'read' | 'write') {
  await delayResult(null, 1);
  if (phone.storageFault === operation) throw new Error(`Storage ${operation} failed`);
}

export const asyncStorage = {
  async getItem(key: string) {
    await waitForStorage('read');
    return phone.disk.storage[key] ?? null;
  },
  async setItem(key: string, value: string) {
    await waitForStorage('write');
    phone.disk.storage[key] = value;
    phone.onDiskChange();
  },
  async removeItem(key: string) {
    await waitForStorage('write');
    delete phone.disk.storage[key];
  },
};

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async (key: string) => phone.disk.keychain[key] ?? null),
  setItemAsync: jest.fn(async (key: string, value: string) => {
    phone.disk.keychain[key] = value;
    phone.onDiskChange();
  }),
  async deleteItemAsync(key: string) {
    delete phone.disk.keychain[key];
    phone.onDiskChange();
  },
};
