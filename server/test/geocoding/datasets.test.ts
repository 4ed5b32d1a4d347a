import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { buildStreetIndex } from '../../src/modules/geocoding/import/build-street-index.js';
import {
  DATASETS,
  downloadDataset,
  readDatasetFile,
} from '../../src/modules/geocoding/import/datasets.js';
import { startLoopbackServer } from '../support/loopback-server.js';
import { createTemporaryDirectory } from '../support/temporary-directory.js';
import { DATASET_FILES, EXPECTED_INDEX } from './dataset-fixtures.js';

describe('downloadDataset', () => {
  function startDataPortal() {
    return startLoopbackServer((request, response) =>
      response.send(DATASET_FILES[path.basename(request.path)]),
    );
  }

  it('provides the three data sets of the index', async () => {
    const portal = await startDataPortal();

    const streetIndex = await buildStreetIndex((dataset) => downloadDataset(portal.url, dataset));

    expect(streetIndex).toEqual(EXPECTED_INDEX);
  });

  it("requests more than the API's default of 1,000 rows", async () => {
    const portal = await startDataPortal();

    await downloadDataset(portal.url, DATASETS.streets);

    expect(portal.requests[0].url).toBe('/resource/3psu-pn9h.csv?$limit=50000&$order=:id');
  });

  it('reports an HTTP error status', async () => {
    const portal = await startLoopbackServer((_request, response) => response.sendStatus(429));

    const download = downloadDataset(portal.url, DATASETS.streets);

    await expect(download).rejects.toHaveProperty('cause.message', 'HTTP 429');
  });

  it('rejects a response whose connection ends early', async () => {
    const portal = await startLoopbackServer((_request, response) =>
      response.write(DATASET_FILES['3psu-pn9h.csv'], () => response.destroy()),
    );

    const download = downloadDataset(portal.url, DATASETS.streets);

    await expect(download).rejects.toThrow(/^GET .*3psu-pn9h.* failed$/);
  });
});

describe('readDatasetFile', () => {
  it.each([
    ['Streets 3psu-pn9h (1).CSV', 'content'],
    ['streets-3psu-pn9h.csv.gz', gzipSync('content')],
  ])('reads %s', async (fileName, content) => {
    const directory = await createTemporaryDirectory({ [fileName]: content });

    expect(await readDatasetFile(directory, DATASETS.streets)).toBe('content');
  });

  it('ignores the metadata file that macOS adds', async () => {
    const directory = await createTemporaryDirectory({
      '3psu-pn9h.csv': 'content',
      '._3psu-pn9h.csv': '',
    });

    expect(await readDatasetFile(directory, DATASETS.streets)).toBe('content');
  });

  it.each([
    [{ 'streets.csv': '' }, 'found none'],
    [{ 'a-3psu-pn9h.csv': '', 'b-3psu-pn9h.csv': '' }, 'found a-3psu-pn9h.csv and b-3psu-pn9h.csv'],
  ])('rejects a directory with the files %j', async (files, expectedMessage) => {
    const directory = await createTemporaryDirectory(files);

    await expect(readDatasetFile(directory, DATASETS.streets)).rejects.toThrow(expectedMessage);
  });
});
