import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const server = await startTestServer();
afterAll(server.stop);

const REPORTER_DETAILS = { displayName: 'Pat Lee', phone: '+14155550100' };

it.each([{ anonymousDefault: false }, { displayName: '陳大文' }, {}])(
  'changes only the fields in %j',
  async (update) => {
    const user = await createUser(server, REPORTER_DETAILS);

    await user.api.patch('/account').send(update).expect(200);

    const response = await user.api.get('/account');
    expect(response.body).toMatchObject({ ...REPORTER_DETAILS, anonymousDefault: true, ...update });
  },
);

it('ignores a field that is not editable', async () => {
  const user = await createUser(server);

  const response = await user.api.patch('/account').send({ email: 'other@example.org' });

  expect(response.body.email).toBe(user.email);
});

it.each(['', '  ', null])('clears the name and phone for %j', async (value) => {
  const user = await createUser(server, REPORTER_DETAILS);

  const response = await user.api.patch('/account').send({ displayName: value, phone: value });

  expect(response.body).toMatchObject({ displayName: null, phone: null });
});

it('normalizes a pasted name', async () => {
  const user = await createUser(server);

  const response = await user.api
    .patch('/account')
    .send({ displayName: ' Jose\u0301\0 \tO’Neil\n' });

  expect(response.body.displayName).toBe('José O’Neil');
});

it.each([
  ['(415) 555-0100', '+14155550100'],
  ['415.555.0100', '+14155550100'],
  ['1 415 555 0100', '+14155550100'],
  ['tel:+14155550100', '+14155550100'],
  ['\u202d+1\u00a0(415)\u00a0555\u20110100\u202c', '+14155550100'],
  ['４１５－５５５－０１００', '+14155550100'],
  ['٤١٥٥٥٥٠١٠٠', '+14155550100'],
  ['+44 20 7946 0958', '+442079460958'],
])('stores the phone number %j as %s', async (phone, expectedPhone) => {
  const user = await createUser(server);

  const response = await user.api.patch('/account').send({ phone });

  expect(response.body.phone).toBe(expectedPhone);
});

it.each([
  { field: 'phone', value: '555-0100' },
  { field: 'phone', value: 'call me' },
  { field: 'displayName', value: 'a'.repeat(101) },
  { field: 'anonymousDefault', value: 'false' },
])('rejects $value as $field', async ({ field, value }) => {
  const user = await createUser(server);

  const response = await user.api.patch('/account').send({ [field]: value });

  expect(response.status).toBe(400);
  expect(response.body.fields).toHaveProperty(field);
});

it('forbids caching of the account', async () => {
  const user = await createUser(server);

  const response = await user.api.get('/account');

  expect(response.headers['cache-control']).toBe('no-store');
});
