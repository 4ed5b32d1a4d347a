import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { configSchema, parseConfig } from '../../src/config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://fogline@localhost/fogline',
  PUBLIC_URL: 'https://api.example.org',
  AUTH_SECRET: 'a'.repeat(32),
  SMTP_URL: 'smtps://smtp.example.org',
  MAIL_FROM: 'Fogline <sign-in@example.org>',
  PHOTO_DIRECTORY: 'photos',
  OPEN311_URL: 'https://city.example.org/open311/v2',
  VISION_URL: 'https://model.example.org/v1',
  VISION_API_KEY: 'key',
  VISION_MODEL: 'model',
};

it('applies the defaults to unset and blank variables', () => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, PORT: '', OPEN311_API_KEY: ' ' });

  expect(config).toMatchObject({
    PORT: 4000,
    TRUST_PROXY: 0,
    OPEN311_API_KEY: undefined,
    OPEN311_RATE_LIMIT_PER_MINUTE: 10,
  });
});

it.each(Object.keys(REQUIRED_VARIABLES))('names %s among the missing variables', (name) => {
  expect(() => parseConfig({})).toThrow(`${name}: Required`);
});

it.each([
  ['PORT', 'http'],
  ['PUBLIC_URL', 'api.example.org'],
  ['TRUST_PROXY', 'true'],
  ['OPEN311_TIMEOUT_MS', '30s'],
])('names %s when it is %j', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name}: `);
});

it('does not quote the value of an invalid variable', () => {
  const variables = { ...REQUIRED_VARIABLES, SMTP_URL: 'user:s3cret@smtp.example.org' };

  expect(() => parseConfig(variables)).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('s3cret') }),
  );
});

it('removes the trailing slash of a base URL', () => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, PUBLIC_URL: 'https://example.org/api/\r' });

  expect(config.PUBLIC_URL).toBe('https://example.org/api');
});

it('has every variable listed in .env.example', async () => {
  const example = await readFile(new URL('../../.env.example', import.meta.url), 'utf8');

  const missingNames = Object.keys(configSchema.shape).filter(
    (name) => !example.includes(`${name}=`),
  );

  expect(missingNames).toEqual([]);
});
