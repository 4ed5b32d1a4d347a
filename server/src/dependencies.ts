import type { Logger } from 'pino';
import type { Mailer } from './clients/mailer.js';
import type { VisionClient } from './clients/vision-client.js';
import type { Config } from './config.js';
import type { Database } from './db/database.js';
import type { RateLimiter } from './http/rate-limiter.js';
import type { CityConnection } from './modules/city/city-connection.js';
import type { Geocoder } from './modules/geocoding/geocoder.js';
import type { PhotoStorage } from './modules/photos/photo-storage.js';
import type { DeliveryQueue } from './modules/reports/delivery/delivery-queue.js';

/** What `startServer` builds once and passes to every route handler and job. */
export interface Dependencies extends CityConnection {
  config: Config;
  logger: Logger;
  db: Database;
  rateLimiter: RateLimiter;
  mailer: Mailer;
  photoStorage: PhotoStorage;
  geocoder: Geocoder;
  visionClient: VisionClient;
  deliveryQueue: DeliveryQueue;
}
