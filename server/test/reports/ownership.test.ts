import { describe, expect, it } from 'vitest';
import { startReportFixture } from '../support/report-fixture.js';
import {
  createSubmission,
  createSubmittedReport,
  getReport,
  postReport,
} from '../support/reports.js';
import { createUser } from '../support/users.js';

const { server, user } = await startReportFixture();
const otherUser = await createUser(server);

describe("another user's report", () => {
  it.each([
    ['a read', (report) => otherUser.api.get(`/requests/${report.id}`)],
    ['a token lookup', (report) => otherUser.api.get(`/tokens/${report.cityToken}`)],
    ['a refresh', (report) => otherUser.api.post('/requests/refresh').send({ id: report.id })],
  ])('is not found by %s', async (_name, sendRequest) => {
    const report = await createSubmittedReport(user);

    const response = await sendRequest(report);

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  it.each([
    ['get', '/requests', { items: [] }],
    ['post', '/requests/refresh', { items: [] }],
    ['get', '/requests/summary', { counts: { all: 0 } }],
  ])('is absent from %s %s', async (method, path, expected) => {
    await createSubmittedReport(user);

    const response = await otherUser.api[method](path);

    expect(response.body).toMatchObject(expected);
  });

  it('is unchanged by a deletion', async () => {
    const report = await createSubmittedReport(user);

    await otherUser.api.delete(`/requests/${report.id}`).expect(204);

    expect(await getReport(user, report)).toEqual(report);
  });

  it('makes a submission with its id a conflict', async () => {
    const { id } = await createSubmittedReport(user);

    const response = await postReport(otherUser, await createSubmission(otherUser, { id }));

    expect(response).toMatchObject({ status: 409, body: { code: 'report_id_conflict' } });
  });
});

it("refuses to attach another user's photo", async () => {
  const submission = await createSubmission(user);

  const response = await postReport(otherUser, submission);

  expect(response).toMatchObject({ status: 422, body: { code: 'photo_not_found' } });
});
