import { readFileSync } from 'node:fs';
import path from 'node:path';

const EXTERNAL_DATA_DIRECTORY = process.env.EXTERNAL_DATA_DIRECTORY;

export function getFormatPhotoPath(fileName: string) {
  if (!EXTERNAL_DATA_DIRECTORY) {
    throw new Error('Set EXTERNAL_DATA_DIRECTORY to the directory that holds the real data files.');
  }
  return path.join(EXTERNAL_DATA_DIRECTORY, 'photos', 'formats', fileName);
}

/** ExifTool's values per file. Empty without the directory: a load error would stop every project. */
export function readExpectedPhotos() {
  if (!EXTERNAL_DATA_DIRECTORY) return [];
  return JSON.parse(readFileSync(getFormatPhotoPath('expected.json'), 'utf8')).files;
}
