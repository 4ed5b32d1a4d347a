import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { runCommand } from '../src/commands/run-command.js';
import { parseEnvironment } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import { getStreetIndexPath, readStreetIndex } from '../src/modules/geocoding/street-index.js';
import { startServer } from '../src/server.js';
import { createDevConfig, devOptionsSchema } from './config.js';
import { createConsoleApp } from './console/console-app.js';
import { createDatabase, dropDatabase } from './database/databases.js';
import { startFakeCity } from './fake-city/fake-city.js';
import { startFakeVision } from './fake-vision.js';
import { startInbox } from './inbox.js';
import { createPreviewAccessMiddleware } from './preview-access.js';
import { RAISED_RATE_LIMITS } from './raised-rate-limits.js';
import { SEED_EMAIL, seedDatabase } from './seed/seed-database.js';
import { seedFakeCity } from './seed/seed-fake-city.js';
import { createStreetGrid } from './street-grid.js';
import { createStreetRouter } from './street-routes.js';

await runCommand(async () => {
  const options = parseEnvironment(devOptionsSchema, process.env);
  if (options.DEV_RESET_DATABASE) await dropDatabase(options.DEV_DATABASE_NAME);
  const databaseUrl = await createDatabase(options.DEV_DATABASE_NAME);

  const inbox = await startInbox(({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`));
  const fakeCity = await startFakeCity();
  const fakeVision = await startFakeVision();
  const config = createDevConfig(process.env, {
    databaseUrl,
    inboxUrl: inbox.url,
    cityUrl: fakeCity.url,
    visionUrl: fakeVision.url,
  });
  const streetIndex = existsSync(getStreetIndexPath(config.CITY_DATA_DIRECTORY))
    ? await readStreetIndex(config.CITY_DATA_DIRECTORY)
    : createStreetGrid();

  const previewPort = options.PREVIEW_PORT;
  const { dependencies } = await startServer({
    config,
    // A log line per request would scroll the QR code and the sign-in codes out of view.
    logger: createLogger().child({}, { level: 'warn' }),
    streetIndex,
    rateLimits: RAISED_RATE_LIMITS,
    middleware: [...createPreviewAccessMiddleware(previewPort), createStreetRouter(streetIndex)],
  });
  await seedDatabase(dependencies);
  await seedFakeCity(dependencies, fakeCity);

  // The console listens last, so a response from it means that everything is ready.
  const consoleApp = createConsoleApp({ inbox, fakeCity, fakeVision, previewPort });
  await once(consoleApp.listen(options.CONSOLE_PORT, '127.0.0.1'), 'listening');

  console.log(`
Fogline console: http://localhost:${options.CONSOLE_PORT}  (open it and sign in as ${SEED_EMAIL})
Fogline API:     http://localhost:${config.PORT}  (database ${options.DEV_DATABASE_NAME})
`);
});
