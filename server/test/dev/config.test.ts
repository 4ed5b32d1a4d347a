import { expect, it } from 'vitest';
import { createDevConfig } from '../../dev/config.js';

const URLS = {
  databaseUrl: 'postgres://localhost/fogline_dev',
  inboxUrl: 'smtp://127.0.0.1:9001',
  cityUrl: 'http://127.0.0.1:9002',
  visionUrl: 'http://127.0.0.1:9003',
};

it("ignores a real city's URL and key in the environment", () => {
  const environment = { OPEN311_URL: 'https://city.example.org', OPEN311_API_KEY: 'real-key' };

  const config = createDevConfig(environment, URLS);

  expect(config.OPEN311_URL).toBe(URLS.cityUrl);
  expect(config.OPEN311_API_KEY).toBeUndefined();
});

it('selects a real model when VISION_URL is set', () => {
  const environment = {
    VISION_URL: 'https://model.example.org',
    VISION_API_KEY: 'real-key',
    VISION_MODEL: 'real-model',
  };

  const config = createDevConfig(environment, URLS);

  expect(config).toMatchObject(environment);
});
