import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStore } from '@/adapters/types';

declare global {
  /** React Native's XMLHttpRequest streams a form part that is given as a file URI. */
  interface FormData {
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

// iOS moves the document directory on each update, so only file names are persisted.
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), fileName);
}

async function deleteFile(file: File): Promise<void> {
  if (file.exists) file.delete();
}

export const nativePhotoStore: PhotoStore = {
  readTemporaryFile: (uri) => new File(uri).bytes(),
  deleteTemporaryFile: (uri) => deleteFile(new File(uri)),
  async savePhoto(uri, fileName) {
    getPhotoDirectory().create({ idempotent: true });
    await new File(uri).move(getPhotoFile(fileName), { overwrite: true });
  },
  listPhotos() {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  hasPhoto: (fileName) => getPhotoFile(fileName).exists,
  getPhotoUri: (fileName) => getPhotoFile(fileName).uri,
  appendPhoto(form, fieldName, fileName) {
    form.append(fieldName, { uri: getPhotoFile(fileName).uri, name: fileName, type: 'image/jpeg' });
  },
  deletePhoto: (fileName) => deleteFile(getPhotoFile(fileName)),
};
