import { createServer } from 'node:http';
import supertest from 'supertest';
import { listenOnLoopback } from '../../dev/loopback.js';
import { RAISED_RATE_LIMITS } from '../../dev/raised-rate-limits.js';
import { createStreetGrid } from '../../dev/street-grid.js';
import { parseConfig } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { getCityState } from '../../src/modules/city/city-state-repository.js';
import { startServer, type ServerOptions } from '../../src/server.js';
import { createTestEnvironment, type TestEnvironment } from './test-environment.js';
import { waitUntil } from './wait-until.js';

interface TestServerOptions extends Pick<ServerOptions, 'rateLimits'> {
  /** Configuration variables that replace those of the environment. */
  variables?: NodeJS.ProcessEnv;
  /** An environment that the caller disposes of. By default the server has its own. */
  environment?: TestEnvironment;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the production server in this process, on an ephemeral loopback port. */
export async function startTestServer(options: TestServerOptions = {}) {
  const environment = options.environment ?? (await createTestEnvironment());
  const httpServer = createServer();
  const url = await listenOnLoopback(httpServer);
  const logLines: string[] = [];

  const { dependencies, stop } = await startServer({
    config: parseConfig({
      ...environment.variables,
      PUBLIC_URL: url,
      ...options.variables,
    }),
    logger: createLogger({ write: (line) => logLines.push(line) }),
    streetIndex: createStreetGrid(),
    rateLimits: options.rateLimits ?? RAISED_RATE_LIMITS,
    httpServer,
  });
  await waitUntil(async () => (await getCityState(dependencies.db)).syncCompletedAt);

  return {
    url,
    /** Sends requests with no bearer token. */
    api: supertest.agent(url),
    db: dependencies.db,
    dependencies,
    environment,
    logLines,
    async stop() {
      await stop();
      if (!options.environment) await environment.dispose();
    },
  };
}
