import { setDraftDescription } from '@/services/drafts/edit-draft';
import { findListedReport } from '@/services/queries/report-cache';
import { useDeviceStore } from '@/stores/deviceStore';
import { getUnsentReport } from '@/stores/unsentReportsStore';
import { advanceTime, launchApp, restartApp, terminateApp } from '../support/app-process';
import { suppressConsole } from '../support/console';
import { OWNER } from '../support/factories';
import { server } from '../support/fake-server';
import { copyDisk, phone } from '../support/phone';
import { cacheHistory, launchSignedIn, submitNewReport, takePhoto } from '../support/user-actions';

const UNSENT_REPORTS_KEY = 'fogline.unsent-reports';

beforeEach(launchSignedIn);

it.each([
  ['is truncated', (json: string) => json.slice(0, -10)],
  ['has a later version', (json: string) => JSON.stringify({ ...JSON.parse(json), version: 99 })],
])('changes no report or photo when the store %s', async (_name, changeJson) => {
  await takePhoto();
  await terminateApp();
  phone.disk.storage[UNSENT_REPORTS_KEY] = changeJson(phone.disk.storage[UNSENT_REPORTS_KEY]);
  const expectedDisk = copyDisk();

  await expect(launchApp()).rejects.toThrow(`Store "${UNSENT_REPORTS_KEY}" is unreadable`);

  expect(phone.disk).toEqual(expectedDisk);
});

it('restores the drafts on a second attempt after a failed read', async () => {
  const id = await takePhoto();
  phone.storageFault = 'read';
  await suppressConsole(() => expect(restartApp()).rejects.toThrow('is unreadable'));
  phone.storageFault = null;

  await launchApp();

  expect(getUnsentReport(id).status).toBe('ready');
});

it('starts without the cached history when only that is unreadable', async () => {
  const id = await takePhoto();
  phone.disk.storage['fogline.queries'] = '{"clientState":';

  await suppressConsole(restartApp);

  expect(getUnsentReport(id).status).toBe('ready');
});

it('reports a failed write', async () => {
  const id = await takePhoto();
  phone.storageFault = 'write';

  setDraftDescription(id, 'Mattress on sidewalk');
  await advanceTime();

  expect(useDeviceStore.getState().hasStorageError).toBe(true);
});

it('sends a report although the storage is full', async () => {
  phone.storageFault = 'write';

  const id = await submitNewReport();

  expect(server.reports).toMatchObject([{ id }]);
});

it('deletes photos that a backup restored without their reports', async () => {
  await takePhoto();
  phone.disk.storage = {};

  await restartApp();

  expect(phone.disk.files).toEqual({});
});

it('persists only the two newest pages of history', async () => {
  await cacheHistory(3);

  await restartApp();

  expect(findListedReport(OWNER.id, 'report-1')).toBeDefined();
  expect(findListedReport(OWNER.id, 'report-2')).toBeUndefined();
});
