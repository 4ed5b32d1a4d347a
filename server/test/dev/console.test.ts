import supertest from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';
import { createConsoleApp } from '../../dev/console/console-app.js';
import { startFakeCity } from '../../dev/fake-city/fake-city.js';
import { CLOSURE_NOTES } from '../../dev/fake-city/ticket-store.js';
import { startFakeVision } from '../../dev/fake-vision.js';
import { startInbox } from '../../dev/inbox.js';

const NEW_TICKET = { serviceCode: 'input:Graffiti', lat: 37.7604, lng: -122.4216 };

const inbox = await startInbox();
const fakeCity = await startFakeCity();
const fakeVision = await startFakeVision();
const api = supertest(createConsoleApp({ inbox, fakeCity, fakeVision, previewPort: 9000 }));
afterAll(() => Promise.all([inbox.stop(), fakeCity.close(), fakeVision.close()]));

describe('tickets', () => {
  it('lists an added ticket first', async () => {
    fakeCity.addTicket(NEW_TICKET);

    const { body: ticket } = await api.post('/api/tickets').send(NEW_TICKET).expect(201);

    const { body } = await api.get('/api/tickets');
    expect(body.items[0]).toMatchObject({
      token: ticket.token,
      serviceName: 'Graffiti',
      status: 'open',
    });
  });

  it('closes a ticket with the note for the reason', async () => {
    const { token } = fakeCity.addTicket(NEW_TICKET);

    const { body } = await api.post(`/api/tickets/${token}/close`).send({ reason: 'duplicate' });

    expect(body).toMatchObject({ status: 'closed', statusNotes: CLOSURE_NOTES.duplicate });
  });

  it('answers 404 for an unknown token', async () => {
    const response = await api.post('/api/tickets/unknown/close').send({ reason: 'resolved' });

    expect(response.status).toBe(404);
  });

  it('serves the bytes that the city fetched at photoUrl', async () => {
    const photo = Buffer.from('photo bytes');
    fakeCity.addTicket({ ...NEW_TICKET, photo });
    const { body } = await api.get('/api/tickets');

    const response = await api.get(new URL(body.items[0].photoUrl).pathname);

    expect(response.body).toEqual(photo);
  });
});

describe('faults', () => {
  it('changes only the fault that the request names', async () => {
    await api.put('/api/faults').send({ city: 'reject_400', model: 'http_500' });

    await api.put('/api/faults').send({ city: null });

    const { body } = await api.get('/api/faults');
    expect(body).toEqual({ city: null, model: 'http_500' });
  });

  it('rejects an unknown fault with the valid names', async () => {
    const { body } = await api.put('/api/faults').send({ city: 'unknown' }).expect(400);

    expect(body.fields.city).toContain('reject_400');
  });
});

it.each([
  { origin: 'http://localhost:9000', isAllowed: true },
  { origin: 'https://example.org', isAllowed: false },
])('allows CORS for the preview only: $origin', async ({ origin, isAllowed }) => {
  const { headers } = await api.get('/api/messages').set('Origin', origin);

  expect('access-control-allow-origin' in headers).toBe(isAllowed);
});
