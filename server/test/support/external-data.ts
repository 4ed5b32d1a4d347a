import path from 'node:path';

export function getExternalDataPath(...segments: string[]) {
  const directory = process.env.EXTERNAL_DATA_DIRECTORY;
  if (!directory) {
    throw new Error('Set EXTERNAL_DATA_DIRECTORY to the directory that holds the real data files.');
  }
  return path.join(directory, ...segments);
}
