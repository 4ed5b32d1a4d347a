import { runCommand, waitForStopSignal } from './commands/run-command.js';
import { parseConfig } from './config.js';
import { createLogger } from './logger.js';
import { readStreetIndex } from './modules/geocoding/street-index.js';
import { startServer } from './server.js';

await runCommand(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger();
  // Node's default handler prints the error's message and properties, which can hold user data.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });

  const streetIndex = await readStreetIndex(config.CITY_DATA_DIRECTORY);
  const server = await startServer({ config, logger, streetIndex });
  logger.info({ port: config.PORT }, 'Server started');

  await waitForStopSignal();
  logger.info('Server stopping');
  await server.stop();
});
