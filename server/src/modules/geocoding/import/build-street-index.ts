import type { StreetIndex } from '../street-index.js';
import { type Dataset, DATASETS } from './datasets.js';
import { parseDistricts, parseNeighborhoods } from './parse-areas.js';
import { parseStreets } from './parse-streets.js';

/** Builds the index from the three DataSF data sets, whose text `loadDataset` provides. */
export async function buildStreetIndex(
  loadDataset: (dataset: Dataset) => Promise<string>,
): Promise<StreetIndex> {
  async function importDataset<Items>(
    dataset: Dataset,
    parseText: (text: string) => Items,
  ): Promise<Items> {
    try {
      return parseText(await loadDataset(dataset));
    } catch (cause) {
      throw new Error(`Cannot import the ${dataset.title} (${dataset.id})`, { cause });
    }
  }

  // Sequential, because DataSF throttles clients that have no application token.
  return {
    segments: await importDataset(DATASETS.streets, parseStreets),
    neighborhoods: await importDataset(DATASETS.neighborhoods, parseNeighborhoods),
    districts: await importDataset(DATASETS.districts, parseDistricts),
  };
}
