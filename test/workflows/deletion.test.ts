import { createCameraDraft } from '@/services/drafts/create-draft';
import { setDraftCategory } from '@/services/drafts/edit-draft';
import { findListedReport } from '@/services/queries/report-cache';
import { deleteReport, submitReport } from '@/services/reports/report-actions';
import { signOut } from '@/services/session';
import { useUnsentReportsStore } from '@/stores/unsentReportsStore';
import { advanceTime, restartApp, setOnline } from '../support/app-process';
import { OWNER } from '../support/factories';
import { getRequests, injectFault } from '../support/fake-networking';
import { server } from '../support/fake-server';
import { createTemporaryFile, phone } from '../support/phone';
import {
  cacheHistory,
  launchSignedIn,
  queueReportOffline,
  submitNewReport,
  takePhoto,
} from '../support/user-actions';

const DELAY_MS = 5000;
const EMPTY_STORE = { reports: [], pendingDeletions: [] };

beforeEach(launchSignedIn);

it('never posts a report that was deleted while queued', async () => {
  const id = await queueReportOffline();

  deleteReport(id);
  await setOnline(true);

  expect(getRequests('POST /requests')).toEqual([]);
  expect(phone.disk.files).toEqual({});
});

it('never posts a report that was deleted during its upload', async () => {
  injectFault('POST /photos', { delayMs: DELAY_MS });
  const id = await takePhoto();
  setDraftCategory(id, 'graffiti');
  submitReport(id);
  await advanceTime();

  deleteReport(id);
  await advanceTime(DELAY_MS);

  expect(getRequests('POST /requests')).toEqual([]);
});

it('leaves no copy of a report that was deleted during its POST', async () => {
  await cacheHistory();
  injectFault('POST /requests', { delayMs: DELAY_MS });
  const id = await submitNewReport();

  deleteReport(id);
  await advanceTime(DELAY_MS);

  expect(server.reports).toEqual([]);
  expect(findListedReport(OWNER.id, id)).toBeUndefined();
  expect(useUnsentReportsStore.getState()).toEqual(EMPTY_STORE);
});

it('sends an offline deletion after a restart', async () => {
  const id = await submitNewReport();
  await setOnline(false);
  deleteReport(id);
  await advanceTime();

  await restartApp();
  await setOnline(true);

  expect(server.deletedIds).toEqual([id]);
});

it('leaves no file of a draft that was discarded during encoding', async () => {
  const id = createCameraDraft(createTemporaryFile(), null);

  deleteReport(id);
  await advanceTime();

  expect(phone.disk.files).toEqual({});
});

it('does not restore a draft that was discarded during its analysis', async () => {
  injectFault('POST /analyze', { delayMs: DELAY_MS });
  const id = await takePhoto();

  deleteReport(id);
  await advanceTime(DELAY_MS);

  expect(useUnsentReportsStore.getState()).toEqual(EMPTY_STORE);
});

it("deletes the server's copy of a discarded draft's photo", async () => {
  const id = await takePhoto();

  deleteReport(id);
  await advanceTime();

  expect(getRequests('DELETE /photos/photo-0')).toHaveLength(1);
});

it("queues nothing for a guest's double tap on Discard", async () => {
  signOut();
  const id = await takePhoto();

  deleteReport(id);
  deleteReport(id);

  expect(useUnsentReportsStore.getState()).toEqual(EMPTY_STORE);
});
