/** Blob URLs stand in for a phone's temporary files. */
const temporaryFiles = new Map<string, Blob>();

export function createTemporaryFile(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  temporaryFiles.set(uri, blob);
  return uri;
}

/** `uri` is a temporary file, a file from the picker, or a sample scene. */
export async function readBlob(uri: string): Promise<Blob> {
  return temporaryFiles.get(uri) ?? (await fetch(uri)).blob();
}

export async function deleteTemporaryFile(uri: string): Promise<void> {
  temporaryFiles.delete(uri);
  URL.revokeObjectURL(uri);
}
