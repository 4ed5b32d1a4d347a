import { z } from 'zod';
import { type Config, configSchema, parseConfig } from '../src/config.js';

const portSchema = configSchema.shape.PORT.unwrap();

/** The variables that only the dev entry reads. */
export const devOptionsSchema = z.object({
  CONSOLE_PORT: portSchema.default(4010),
  PREVIEW_PORT: portSchema.default(8081),
  DEV_DATABASE_NAME: z.string().default('fogline_dev'),
  DEV_RESET_DATABASE: z.stringbool().default(false),
});

const DEFAULT_VARIABLES = {
  PORT: '4000',
  AUTH_SECRET: 'fogline-development-secret-not-for-production',
  MAIL_FROM: 'Fogline <sign-in@example.org>',
  PHOTO_DIRECTORY: '.dev-data/photos',
  OPEN311_TIMEOUT_MS: '5000',
  OPEN311_RATE_LIMIT_PER_MINUTE: '100000',
  OPEN311_SYNC_INTERVAL_MS: '3000',
  OPEN311_RECONCILE_WINDOW_MS: '10000',
};

type ServiceUrls = Record<'databaseUrl' | 'inboxUrl' | 'cityUrl' | 'visionUrl', string>;

/** `environment` can override the defaults and select a real model, but never a real city. */
export function createDevConfig(environment: NodeJS.ProcessEnv, urls: ServiceUrls): Config {
  const variables = { ...DEFAULT_VARIABLES, ...environment };
  const fakeVisionVariables = {
    VISION_URL: urls.visionUrl,
    VISION_API_KEY: 'fake',
    VISION_MODEL: 'fake',
  };
  return parseConfig({
    ...variables,
    ...(environment.VISION_URL ? {} : fakeVisionVariables),
    PUBLIC_URL: `http://127.0.0.1:${variables.PORT}`,
    DATABASE_URL: urls.databaseUrl,
    SMTP_URL: urls.inboxUrl,
    OPEN311_URL: urls.cityUrl,
    OPEN311_API_KEY: undefined,
  });
}
