import { subDays, subHours } from 'date-fns';
import { eq } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { sessions, signInCodes } from '../../src/db/schema/auth.js';
import { photos } from '../../src/db/schema/photos.js';
import { rateLimitCounters } from '../../src/db/schema/rate-limits.js';
import { startCleanupJob } from '../../src/jobs/cleanup-job.js';
import { listPhotoFiles, uploadPhoto } from '../support/photos.js';
import { submitReport } from '../support/reports.js';
import { startTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const server = await startTestServer();
afterAll(server.stop);

const { db } = server;
const user = await createUser(server);

/** The job runs at start, and `stop` waits for that run. */
function runCleanup() {
  return startCleanupJob(server.dependencies).stop();
}

async function setPhotoAge(photoId: string, hourCount: number) {
  await db
    .update(photos)
    .set({ createdAt: subHours(new Date(), hourCount) })
    .where(eq(photos.id, photoId));
}

it.each([
  { hourCount: 23, expectedFileCount: 2 },
  { hourCount: 25, expectedFileCount: 0 },
])(
  'leaves $expectedFileCount files of an unreferenced photo after $hourCount hours',
  async ({ hourCount, expectedFileCount }) => {
    const photo = await uploadPhoto(user);
    await setPhotoAge(photo.id, hourCount);

    await runCleanup();

    expect(await listPhotoFiles(server, photo.id)).toHaveLength(expectedFileCount);
  },
);

it('keeps an old photo that a report references', async () => {
  const report = await submitReport(user);
  await setPhotoAge(report.photoId, 25);

  await runCleanup();

  expect(await listPhotoFiles(server, report.photoId)).toHaveLength(2);
});

it('deletes only the idle sessions', async () => {
  await db
    .insert(sessions)
    .values({ tokenHash: 'idle', userId: user.id, lastUsedAt: subDays(new Date(), 91) });

  await runCleanup();

  expect(await db.select().from(sessions)).toEqual([
    expect.not.objectContaining({ tokenHash: 'idle' }),
  ]);
});

it('deletes only the expired sign-in codes', async () => {
  await db.insert(signInCodes).values([
    { emailHash: 'expired', codeHash: '', expiresAt: new Date(Date.now() - 1000) },
    { emailHash: 'current', codeHash: '', expiresAt: new Date(Date.now() + 600_000) },
  ]);

  await runCleanup();

  expect(await db.select().from(signInCodes)).toMatchObject([{ emailHash: 'current' }]);
});

it('deletes only the expired rate limit counters', async () => {
  await db.insert(rateLimitCounters).values([
    { key: 'expired', expire: Date.now() - 1000 },
    { key: 'current', expire: Date.now() + 600_000 },
  ]);

  await runCleanup();

  const keys = (await db.select().from(rateLimitCounters)).map(({ key }) => key);
  expect(keys).toContain('current');
  expect(keys).not.toContain('expired');
});
