import { describe, expect, it } from 'vitest';
import { readStreetIndex } from '../../src/modules/geocoding/street-index.js';
import { executeCommand } from '../support/commands.js';
import { createTemporaryDirectory } from '../support/temporary-directory.js';
import { DATASET_FILES, EXPECTED_INDEX } from './dataset-fixtures.js';

const INVALID_FILES = { ...DATASET_FILES, 'hcgx-vtsb.geojson': '<html>' };

async function importFiles(files: Record<string, string>, outputDirectory: string) {
  const args = ['--from', await createTemporaryDirectory(files)];
  return executeCommand('import-city-data', args, { CITY_DATA_DIRECTORY: outputDirectory });
}

describe('data:import', () => {
  it('writes the index into a new CITY_DATA_DIRECTORY', async () => {
    const outputDirectory = `${await createTemporaryDirectory()}/city-data`;

    await importFiles(DATASET_FILES, outputDirectory);

    expect(await readStreetIndex(outputDirectory)).toEqual(EXPECTED_INDEX);
  });

  it('exits with status 1 and names an invalid data set', async () => {
    const result = await importFiles(INVALID_FILES, await createTemporaryDirectory());

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toContain('Cannot import the supervisor districts (hcgx-vtsb)');
  });

  it('keeps the previous index when a data set is invalid', async () => {
    const outputDirectory = await createTemporaryDirectory({
      'street-index.json': JSON.stringify(EXPECTED_INDEX),
    });

    await importFiles(INVALID_FILES, outputDirectory);

    expect(await readStreetIndex(outputDirectory)).toEqual(EXPECTED_INDEX);
  });
});

describe('readStreetIndex', () => {
  it.each([
    ['missing', {}],
    ['invalid', { 'street-index.json': '{"segments":[]}' }],
  ])('names the import command when the index is %s', async (_state, files) => {
    const directory = await createTemporaryDirectory(files);

    await expect(readStreetIndex(directory)).rejects.toThrow('Run "npm run data:import"');
  });
});
