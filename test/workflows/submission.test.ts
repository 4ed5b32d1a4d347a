import { getDisplayStatus } from '@/domain/report-progress';
import { createStoredView, createUnsentView } from '@/domain/report-view';
import { setDraftDescription } from '@/services/drafts/edit-draft';
import { editReport, retryReport, submitReport } from '@/services/reports/report-actions';
import { getUnsentReport } from '@/stores/unsentReportsStore';
import { advanceTime, setAppState, setOnline } from '../support/app-process';
import { createReport } from '../support/factories';
import { getRequests, injectFault } from '../support/fake-networking';
import { createErrorResponse, server } from '../support/fake-server';
import { DEVICE_POSITION, phone } from '../support/phone';
import {
  launchSignedIn,
  queueReportOffline,
  submitNewReport,
  takePhoto,
} from '../support/user-actions';

const FIRST_RETRY_MS = 2000;

beforeEach(launchSignedIn);

it('hands the report to the server and keeps no copy', async () => {
  const id = await submitNewReport();

  expect(server.reports).toMatchObject([{ id, serviceCode: 'graffiti', ...DEVICE_POSITION }]);
  expect(getUnsentReport(id)).toBeUndefined();
  expect(phone.disk.files).toEqual({});
});

it('uploads the photo as a file part and leaves the boundary to the system', async () => {
  const id = await takePhoto();

  const [{ body, headers }] = getRequests('POST /photos');
  expect(body).toMatchObject([
    { fieldName: 'photo', type: 'image/jpeg', uri: `${phone.documentDirectory}/photos/${id}.jpg` },
  ]);
  expect(headers).not.toHaveProperty('content-type');
});

it('posts once for a double tap', async () => {
  const id = await takePhoto();

  submitReport(id);
  submitReport(id);
  await advanceTime();

  expect(getRequests('POST /requests')).toHaveLength(1);
});

it('repeats the same id after a lost response', async () => {
  injectFault('POST /requests', { delayMs: Infinity });

  const id = await submitNewReport();
  await advanceTime(10_000 + FIRST_RETRY_MS);

  expect(getRequests('POST /requests')).toMatchObject([{ body: { id } }, { body: { id } }]);
  expect(getUnsentReport(id)).toBeUndefined();
});

it.each([
  ['a 500', createErrorResponse(500, 'internal_error')],
  ['a 503', createErrorResponse(503, 'service_unavailable')],
  ["a proxy's 502 page", { status: 502, body: '<html>Bad Gateway</html>' }],
  ["a gateway's own error code", createErrorResponse(504, 'UPSTREAM_TIMEOUT')],
  ["a captive portal's page", { status: 200, body: '<html>Accept the terms</html>' }],
  ["a captive portal's JSON", { status: 200, body: { captive: true } }],
  ['an empty 204', { status: 204 }],
])('sends the report again after %s', async (_name, response) => {
  injectFault('POST /requests', { response });

  const id = await submitNewReport();
  await advanceTime(FIRST_RETRY_MS);

  expect(server.reports).toMatchObject([{ id }]);
});

it('doubles the delay between attempts', async () => {
  injectFault('POST /requests', { response: createErrorResponse(500, 'internal_error') }, 10);

  await submitNewReport();
  await advanceTime(2000 + 4000 + 8000);

  expect(getRequests('POST /requests')).toHaveLength(4);
});

describe('after a 429', () => {
  const response = createErrorResponse(429, 'rate_limited', { 'Retry-After': '600' });

  beforeEach(() => injectFault('POST /requests', { response }));

  it('keeps the report and names the limit', async () => {
    const id = await submitNewReport();

    expect(getDisplayStatus(createUnsentView(getUnsentReport(id), true))).toBe('waiting_for_limit');
  });

  it.each([
    [599, 0],
    [600, 1],
  ])('honors Retry-After: after %i s the server has %i reports', async (seconds, reportCount) => {
    await submitNewReport();

    await advanceTime(seconds * 1000);

    expect(server.reports).toHaveLength(reportCount);
  });
});

it('sends a queued report once on reconnection', async () => {
  await queueReportOffline();

  await setOnline(true);

  expect(getRequests('POST /requests')).toHaveLength(1);
});

it('sends nothing in the background', async () => {
  await queueReportOffline();
  await setAppState('background');

  await setOnline(true);

  expect(server.reports).toEqual([]);
});

it('sends a queued report on return to the foreground', async () => {
  const id = await queueReportOffline();
  await setAppState('background');
  await setOnline(true);

  await setAppState('active');

  expect(server.reports).toMatchObject([{ id }]);
});

it('uploads the photo again when the server copy has expired', async () => {
  const id = await queueReportOffline();
  server.photoUrls = [];

  await setOnline(true);

  expect(getRequests('POST /photos')).toHaveLength(2);
  expect(server.reports).toMatchObject([{ id, photoUrl: server.photoUrls[0] }]);
});

it('fails a refused report with its content intact', async () => {
  injectFault('POST /requests', { response: createErrorResponse(422, 'unknown_service_code') });

  const id = await submitNewReport();

  const { description } = server.analysis;
  expect(getUnsentReport(id)).toMatchObject({
    status: 'failed',
    errorCode: 'unknown_service_code',
    description,
  });
  expect(Object.keys(phone.disk.files)).toHaveLength(1);
});

describe('a report that the city rejected', () => {
  const report = createReport({ status: 'failed', cityRequestId: null });

  beforeEach(() => {
    server.reports = [report];
    server.photoUrls = [report.photoUrl];
  });

  it('is posted once under its id for a double tap on Retry', async () => {
    retryReport(createStoredView(report));
    retryReport(createStoredView(report));
    await advanceTime();

    expect(getRequests('POST /requests')).toMatchObject([{ body: { id: report.id } }]);
  });

  it('is replaced by its edited version', async () => {
    const description = 'Tags on the north side of the box.';
    editReport(createStoredView(report));
    setDraftDescription(report.id, description);

    submitReport(report.id);
    await advanceTime();

    expect(server.reports).toMatchObject([{ id: report.id, description }]);
  });
});
