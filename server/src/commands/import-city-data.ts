import { parseArgs } from 'node:util';
import { configSchema, parseEnvironment } from '../config.js';
import { buildStreetIndex } from '../modules/geocoding/import/build-street-index.js';
import {
  DATASF_URL,
  downloadDataset,
  readDatasetFile,
} from '../modules/geocoding/import/datasets.js';
import { getStreetIndexPath, writeStreetIndex } from '../modules/geocoding/street-index.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const { from: inputDirectory } = parseArgs({ options: { from: { type: 'string' } } }).values;
  const { CITY_DATA_DIRECTORY: outputDirectory } = parseEnvironment(
    configSchema.pick({ CITY_DATA_DIRECTORY: true }),
    process.env,
  );

  const streetIndex = await buildStreetIndex((dataset) =>
    inputDirectory === undefined
      ? downloadDataset(DATASF_URL, dataset)
      : readDatasetFile(inputDirectory, dataset),
  );
  await writeStreetIndex(outputDirectory, streetIndex);

  const { segments, neighborhoods, districts } = streetIndex;
  console.log(
    `Wrote ${segments.length} street segments, ${neighborhoods.length} neighborhoods and ${districts.length} districts to ${getStreetIndexPath(outputDirectory)}`,
  );
});
