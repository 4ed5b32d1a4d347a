import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabase, dropDatabase } from '../../dev/database/databases.js';
import { startFakeCity } from '../../dev/fake-city/fake-city.js';
import { startFakeVision } from '../../dev/fake-vision.js';
import { startInbox } from '../../dev/inbox.js';

export type TestEnvironment = Awaited<ReturnType<typeof createTestEnvironment>>;

/** Creates what a server needs around it. Several server instances can share one environment. */
export async function createTestEnvironment() {
  const databaseName = `fogline_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await createDatabase(databaseName);
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'fogline-photos-'));
  const inbox = await startInbox();
  const fakeCity = await startFakeCity({ idDelayMs: 0 });
  const fakeVision = await startFakeVision();

  return {
    inbox,
    fakeCity,
    fakeVision,
    /** Every required variable except PUBLIC_URL. */
    variables: {
      DATABASE_URL: databaseUrl,
      AUTH_SECRET: randomBytes(32).toString('hex'),
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Fogline <sign-in@example.org>',
      PHOTO_DIRECTORY: photoDirectory,
      OPEN311_URL: fakeCity.url,
      // Only the sync at the first start runs by itself.
      OPEN311_SYNC_INTERVAL_MS: '86400000',
      OPEN311_RATE_LIMIT_PER_MINUTE: '100000',
      VISION_URL: fakeVision.url,
      VISION_API_KEY: 'test-key',
      VISION_MODEL: 'test-model',
    },
    async dispose() {
      await inbox.stop();
      await fakeCity.close();
      await fakeVision.close();
      await dropDatabase(databaseName);
      await rm(photoDirectory, { recursive: true });
    },
  };
}
