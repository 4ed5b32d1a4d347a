import { isValidPhoneNumber } from 'libphonenumber-js';
import { afterAll, expect, it } from 'vitest';
import contacts from '../../src/data/contacts.json' with { type: 'json' };
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
afterAll(server.stop);

it('serves the bundled directory without a bearer token', async () => {
  const response = await server.api.get('/contacts');

  expect(response.body).toEqual(contacts);
});

it('has one supervisor with an e-mail address for each of the 11 districts', () => {
  const supervisors = contacts.items.filter(({ kind, email }) => kind === 'supervisor' && email);

  expect(supervisors.map(({ district }) => district)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
});

it('has a unique id for each contact', () => {
  const ids = new Set(contacts.items.map(({ id }) => id));

  expect(ids.size).toBe(contacts.items.length);
});

it('has a phone number or an e-mail address for each contact', () => {
  expect(contacts.items.filter(({ phone, email }) => !phone && !email)).toEqual([]);
});

it('has only valid US phone numbers', () => {
  const phones = contacts.items.map(({ phone }) => phone);

  expect(phones.filter((phone) => phone && !isValidPhoneNumber(phone, 'US'))).toEqual([]);
});
