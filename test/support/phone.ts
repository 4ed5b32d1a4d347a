export interface FakeFile {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export const DEVICE_POSITION = { lat: 37.7599, lng: -122.4214 };

export function createDeviceLocation({ lat, lng } = DEVICE_POSITION, ageMs = 0) {
  const coords = { latitude: lat, longitude: lng, accuracy: 5 as number | null };
  return { coords, timestamp: Date.now() - ageMs };
}

function createPhone() {
  return {
    /** What survives the termination of the app. */
    disk: {
      storage: {} as Record<string, string>,
      keychain: {} as Record<string, string>,
      files: {} as Record<string, FakeFile>,
    },
    documentDirectory: 'file:///container-1/documents',
    isOnline: true,
    storageFault: null as 'read' | 'write' | null,
    permissions: {
      camera: { granted: true, canAskAgain: true },
      location: { granted: true, canAskAgain: true },
    },
    onDiskChange: () => {},
  };
}

/** The state behind the mocked native modules. */
export const phone = createPhone();

export function resetPhone() {
  Object.assign(phone, createPhone());
}

export function copyDisk() {
  const { storage, keychain, files } = phone.disk;
  return { storage: { ...storage }, keychain: { ...keychain }, files: { ...files } };
}

let temporaryFileCount = 0;

/** Writes an image to the cache directory, as the camera, picker and encoder do. */
export function createTemporaryFile(file: Partial<FakeFile> = {}) {
  temporaryFileCount += 1;
  const uri = `file:///cache/${temporaryFileCount}.jpg`;
  phone.disk.files[uri] = { bytes: new Uint8Array(8), width: 3024, height: 4032, ...file };
  return uri;
}

export function readFile(uri: string) {
  const file = phone.disk.files[uri];
  if (!file) throw new Error(`File ${uri} does not exist`);
  return file;
}
