import { getPendingResultAsync } from 'expo-image-picker';
import { getCurrentPositionAsync } from 'expo-location';

import { createCameraDraft } from '@/services/drafts/create-draft';
import { setDraftDescription } from '@/services/drafts/edit-draft';
import { deleteReport, submitReport } from '@/services/reports/report-actions';
import { deleteAccount, signOut } from '@/services/session';
import { getUnsentReport, getUnsentReports } from '@/stores/unsentReportsStore';
import {
  advanceTime,
  CACHE_WRITE_INTERVAL_MS,
  launchApp,
  restartApp,
  setOnline,
  terminateApp,
} from '../support/app-process';
import { OWNER } from '../support/factories';
import { resetServer, server } from '../support/fake-server';
import { copyDisk, createTemporaryFile, phone } from '../support/phone';
import {
  cacheHistory,
  launchSignedIn,
  queueReportOffline,
  takePhoto,
} from '../support/user-actions';

/**
 * Runs `startWorkflow` once. Then, for each write that it made, starts the app from the state of
 * the phone and the server at that write, and collects the result of `getOutcome`.
 */
async function restartAfterEachWrite<Outcome>(
  startWorkflow: () => unknown,
  getOutcome: () => Outcome,
) {
  const snapshots = [];
  phone.onDiskChange = () =>
    snapshots.push({ disk: copyDisk(), serverJson: JSON.stringify(server) });
  startWorkflow();
  await advanceTime(CACHE_WRITE_INTERVAL_MS);

  const outcomes: Outcome[] = [];
  for (const { disk, serverJson } of snapshots) {
    await terminateApp();
    Object.assign(phone, { disk, isOnline: true });
    resetServer(JSON.parse(serverJson));
    await launchApp();
    await advanceTime(CACHE_WRITE_INTERVAL_MS);
    outcomes.push(getOutcome());
  }
  expect(outcomes.length).toBeGreaterThan(1);
  return outcomes;
}

beforeEach(launchSignedIn);

describe('terminated after any write', () => {
  it('completes the draft of a captured photo', async () => {
    const outcomes = await restartAfterEachWrite(
      () => createCameraDraft(createTemporaryFile(), null),
      () => ({ drafts: getUnsentReports(OWNER.id), uris: Object.keys(phone.disk.files) }),
    );

    for (const { drafts, uris } of outcomes) {
      expect(drafts).toMatchObject([{ status: 'ready', serviceCode: 'graffiti' }]);
      expect(uris).toEqual([`${phone.documentDirectory}/photos/${drafts[0].id}.jpg`]);
    }
  });

  it('stores a submitted report exactly once', async () => {
    const id = await takePhoto();

    const outcomes = await restartAfterEachWrite(
      () => submitReport(id),
      () => ({
        storedIds: server.reports.map((report) => report.id),
        unsentReports: getUnsentReports(OWNER.id),
        files: { ...phone.disk.files },
      }),
    );

    for (const outcome of outcomes) {
      expect(outcome).toEqual({ storedIds: [id], unsentReports: [], files: {} });
    }
  });

  it('does not restore a deleted report as failed', async () => {
    const id = await queueReportOffline();

    const outcomes = await restartAfterEachWrite(
      () => deleteReport(id),
      () => getUnsentReports(OWNER.id),
    );

    expect(outcomes.flat()).toEqual([]);
  });

  it('completes a sign-out', async () => {
    await cacheHistory();

    const outcomes = await restartAfterEachWrite(signOut, () => JSON.stringify(phone.disk));

    for (const disk of outcomes) expect(disk).not.toContain(OWNER.id);
  });

  it('completes an account deletion', async () => {
    await cacheHistory();
    const id = await takePhoto();

    const outcomes = await restartAfterEachWrite(
      () => deleteAccount(OWNER.id),
      () => JSON.stringify(phone.disk),
    );

    for (const disk of outcomes) expect(disk).not.toMatch(new RegExp(`${OWNER.id}|${id}`));
  });
});

it('restores text that was typed offline', async () => {
  await setOnline(false);
  const id = await takePhoto();
  setDraftDescription(id, 'Mattress on sidewalk');
  await advanceTime();

  await restartApp();

  expect(getUnsentReport(id).description).toBe('Mattress on sidewalk');
});

it('asks for the pin instead of using the position at the restart', async () => {
  jest.mocked(getCurrentPositionAsync).mockReturnValueOnce(new Promise(() => {}));
  const id = await takePhoto();

  await restartApp();

  expect(getUnsentReport(id)).toMatchObject({ location: null, isLocating: false });
});

it('makes a draft of a photo that was picked while the app was destroyed', async () => {
  const assets = [{ uri: createTemporaryFile() }];
  jest.mocked(getPendingResultAsync).mockResolvedValueOnce({ canceled: false, assets });

  await restartApp();

  expect(getUnsentReports(OWNER.id)).toMatchObject([{ status: 'ready' }]);
});

it('finds the photo after an update moved the document directory', async () => {
  const id = await queueReportOffline();
  server.photoUrls = [];
  const [photo] = Object.values(phone.disk.files);
  phone.documentDirectory = 'file:///container-2/documents';
  phone.disk.files = { [`${phone.documentDirectory}/photos/${id}.jpg`]: photo };

  await restartApp();
  await setOnline(true);

  expect(server.reports).toMatchObject([{ id }]);
});
