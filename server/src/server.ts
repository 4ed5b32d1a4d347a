import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { createApp } from './app.js';
import { createMailer } from './clients/mailer.js';
import { createVisionClient } from './clients/vision-client.js';
import type { Config } from './config.js';
import { connectDatabase } from './db/database.js';
import { migrateDatabase, runWithSchemaLock } from './db/migrate.js';
import type { Dependencies } from './dependencies.js';
import { drainHttpServer } from './http/drain-http-server.js';
import { createRateLimiter, type RateLimits } from './http/rate-limiter.js';
import { startCityJobs } from './jobs/city-jobs.js';
import { startCleanupJob } from './jobs/cleanup-job.js';
import { startJobQueue } from './jobs/job-queue.js';
import { createCityConnection } from './modules/city/city-connection.js';
import { createGeocoder } from './modules/geocoding/geocoder.js';
import type { StreetIndex } from './modules/geocoding/street-index.js';
import { createPhotoStorage } from './modules/photos/photo-storage.js';
import { createDeliveryQueue } from './modules/reports/delivery/delivery-queue.js';

// Longer than the usual 60 s of a reverse proxy, which could otherwise reuse a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface ServerOptions {
  config: Config;
  logger: Logger;
  streetIndex: StreetIndex;
  rateLimits?: RateLimits;
  /** Runs after the security headers are set and before the routes. */
  middleware?: RequestHandler[];
  /** A server that already listens, used in place of a new one on `config.PORT`. */
  httpServer?: Server;
}

interface RunningServer {
  dependencies: Dependencies;
  stop: () => Promise<void>;
}

/** Migrates the database, then starts the API and the job workers. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, logger, httpServer = createServer() } = options;
  await migrateDatabase(config.DATABASE_URL);
  const db = connectDatabase(config.DATABASE_URL, logger);
  // pg-boss creates a table for each queue, which deadlocks if two instances do so at once.
  const { jobQueue, deliveryQueue } = await runWithSchemaLock(config.DATABASE_URL, async () => {
    const jobQueue = await startJobQueue(db.$client, logger);
    return { jobQueue, deliveryQueue: await createDeliveryQueue(db, jobQueue) };
  });
  const dependencies: Dependencies = {
    config,
    logger,
    db,
    rateLimiter: createRateLimiter(db, options.rateLimits),
    mailer: createMailer(config),
    photoStorage: createPhotoStorage(config.PHOTO_DIRECTORY),
    geocoder: createGeocoder(options.streetIndex),
    visionClient: createVisionClient(config),
    deliveryQueue,
    ...createCityConnection(config, db),
  };
  const cleanupJob = startCleanupJob(dependencies);
  const cityJobs = await startCityJobs(dependencies);

  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  httpServer.on('request', createApp(dependencies, options.middleware));
  if (!httpServer.listening) await once(httpServer.listen(config.PORT), 'listening');

  return {
    dependencies,
    async stop() {
      await Promise.all([drainHttpServer(httpServer), cityJobs.stop(), cleanupJob.stop()]);
      await jobQueue.stop();
      await db.$client.end();
    },
  };
}
