import { beforeEach, expect, it } from 'vitest';
import { uploadPhoto } from '../support/photos.js';
import {
  createSubmission,
  createSubmittedReport,
  postReport,
  REPORT_FIELDS,
  submitReport,
} from '../support/reports.js';
import { postCodeRequest, requestCode, verifyCode } from '../support/sign-in.js';
import { startTestServer, type TestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';

const JPEG_BASE64_PREFIX = '/9j/';

let server: TestServer;
let user: TestUser;

beforeEach(async () => {
  server = await startTestServer();
  user = await createUser(server, { displayName: 'Pat Lee', phone: '+14155550100' });
  return server.stop;
});

function getLog() {
  return server.logLines.join('');
}

function findPrivateValues(...otherValues: string[]) {
  const { description, lat, lng } = REPORT_FIELDS;
  const values = [
    user.token,
    user.email,
    user.phone,
    user.displayName,
    description,
    lat,
    lng,
    JPEG_BASE64_PREFIX,
    ...otherValues,
  ];
  // A timestamp or a process id can contain the digits of a sign-in code.
  const log = getLog().replace(/"(time|pid)":\d+/g, '');
  return values.filter((value) => log.includes(String(value)));
}

it('logs no private value during sign-in', async () => {
  const code = await requestCode(server, user.email);

  const { body } = await verifyCode(server, user.email, code);

  expect(getLog()).toContain('"route":"/auth/verify"');
  expect(findPrivateValues(code, body.token, '127.0.0.1')).toEqual([]);
});

it('logs no value from a URL', async () => {
  const report = await createSubmittedReport(user, { anonymous: false });

  await user.api.get('/geocode').query({ lat: report.lat, lng: report.lng });
  await user.api.get('/geocode/search?query=valencia');
  await user.api.get(`/tokens/${report.cityToken}`);
  await user.api.get(`/photos/${report.photoId}/unknown`);

  expect(getLog()).toContain('"route":"/tokens/:token"');
  expect(findPrivateValues('valencia', report.cityToken, report.photoId)).toEqual([]);
});

it('logs no private value from a malformed body', async () => {
  await server.api.post('/auth/code').type('json').send(`{"email": ${user.email}}`);

  expect(getLog()).toContain('"status":400');
  expect(findPrivateValues()).toEqual([]);
});

it('logs no query parameter when the database rejects a write', async () => {
  await server.db.execute('alter table reports add constraint always_fails check (false)');

  await postReport(user, await createSubmission(user)).expect(500);

  expect(getLog()).toContain('"constraint":"always_fails"');
  expect(findPrivateValues()).toEqual([]);
});

it('logs no recipient when the SMTP server rejects it', async () => {
  await postCodeRequest(server, 'pat@example.invalid');

  expect(getLog()).toContain('"responseCode":550');
  expect(findPrivateValues('pat@example.invalid')).toEqual([]);
});

it('logs no photo when the model fails', async () => {
  server.environment.fakeVision.setFault('http_500');

  await user.api.post('/analyze').send(await uploadPhoto(user));

  expect(getLog()).toContain('Photo analysis failed');
  expect(findPrivateValues()).toEqual([]);
});

it.each(['reject_400', 'accept_then_drop', 'refuse_connections'] as const)(
  'logs no private value on the city fault %s',
  async (fault) => {
    await server.environment.fakeCity.setFault(fault);

    await submitReport(user, { anonymous: false });

    await expect.poll(getLog, { timeout: 20_000 }).toContain('"outcome"');
    expect(findPrivateValues()).toEqual([]);
  },
);

it('logs no line of an error message that resembles a stack frame', () => {
  const error = new Error('params: Dumped\n    at 780 Valencia St, 9:30:00');

  server.dependencies.logger.error({ err: error }, 'Query failed');

  expect(getLog()).toContain('logs.test.ts');
  expect(findPrivateValues('Valencia')).toEqual([]);
});
