import { once } from 'node:events';
import { runCommand } from './commands/run-command.js';
import { parseConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

await runCommand(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger();
  const server = await startServer({ config, logger });
  logger.info({ port: config.PORT }, 'Server started');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('Server stopping');
  await server.stop();
});
