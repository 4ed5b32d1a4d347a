import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

export const DATASF_URL = 'https://data.sf.gov';

/** The largest `$limit` that every version of the DataSF API accepts; about 3 times the streets. */
export const DOWNLOAD_ROW_LIMIT = 50_000;
const DOWNLOAD_TIMEOUT_MS = 300_000;

export interface Dataset {
  id: string;
  title: string;
  format: 'csv' | 'geojson';
}

export const DATASETS = {
  streets: { id: '3psu-pn9h', title: 'streets', format: 'csv' },
  neighborhoods: { id: 'j2bu-swwd', title: 'neighborhoods', format: 'geojson' },
  districts: { id: 'hcgx-vtsb', title: 'supervisor districts', format: 'geojson' },
} satisfies Record<string, Dataset>;

export async function downloadDataset(baseUrl: string, dataset: Dataset): Promise<string> {
  const url = `${baseUrl}/resource/${dataset.id}.${dataset.format}?$limit=${DOWNLOAD_ROW_LIMIT}&$order=:id`;
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    return await response.text();
  } catch (cause) {
    throw new Error(`GET ${url} failed`, { cause });
  }
}

/** Reads the one file in `directory` whose name contains the data set's id. It may be gzipped. */
export async function readDatasetFile(directory: string, dataset: Dataset): Promise<string> {
  const namePattern = new RegExp(`^(?!\\.).*${dataset.id}.*\\.${dataset.format}(\\.gz)?$`, 'i');
  const fileNames = (await readdir(directory)).filter((name) => namePattern.test(name));
  const [fileName] = fileNames;
  if (!fileName || fileNames.length > 1) {
    throw new Error(
      `Expected one file named *${dataset.id}*.${dataset.format} in ${directory}, found ${fileNames.join(' and ') || 'none'}`,
    );
  }
  const bytes = await readFile(path.join(directory, fileName));
  return new TextDecoder().decode(/\.gz$/i.test(fileName) ? gunzipSync(bytes) : bytes);
}
