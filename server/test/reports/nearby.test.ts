import { subDays } from 'date-fns/subDays';
import { expect, it } from 'vitest';
import { openCityRequests } from '../../src/db/schema/city.js';
import { startReportFixture } from '../support/report-fixture.js';
import {
  addOtherTickets,
  createSubmittedReport,
  REPORT_FIELDS,
  syncCity,
} from '../support/reports.js';

const { server, fakeCity, user } = await startReportFixture();
const { lat, lng, serviceCode } = REPORT_FIELDS;

async function getNearbyRequests() {
  const response = await user.api
    .get('/nearby-requests')
    .query({ lat, lng, serviceCode })
    .expect(200);
  return response.body.items;
}

it('answers from the last sync without a city call', async () => {
  const [ticket] = addOtherTickets(fakeCity, 1, { lat: lat + 0.0003, address: '760 Valencia St' });
  await syncCity(server);
  fakeCity.clearRecords();

  const items = await getNearbyRequests();

  expect(items).toEqual([
    {
      cityRequestId: ticket.id,
      serviceName: 'Graffiti',
      address: '760 Valencia St',
      lat: ticket.lat,
      lng,
      distanceMeters: 33,
      requestedAt: ticket.requestedAt.toISOString(),
    },
  ]);
  expect(fakeCity.getCalls()).toEqual([]);
});

it('lists the five nearest requests, nearest first', async () => {
  for (const offset of [6, 1, 5, 2, 4, 3]) {
    addOtherTickets(fakeCity, 1, { lat: lat + offset / 10_000 });
  }
  await syncCity(server);

  const items = await getNearbyRequests();

  expect(items.map(({ distanceMeters }) => distanceMeters)).toEqual([11, 22, 33, 44, 55]);
});

it.each([
  ['includes', '70 m to the east', { lng: lng + 0.0008 }, 1],
  ['omits', '78 m to the north', { lat: lat + 0.0007 }, 0],
  ['omits', '91 m to the northeast', { lat: lat + 0.0006, lng: lng + 0.0007 }, 0],
  ['omits', 'of another category', { serviceCode: 'input:Street Cleaning' }, 0],
])('%s a request %s', async (_action, _name, fields, itemCount) => {
  addOtherTickets(fakeCity, 1, fields);
  await syncCity(server);

  const items = await getNearbyRequests();

  expect(items).toHaveLength(itemCount);
});

it('matches a rerouted request by its service name', async () => {
  await fakeCity.setFault('changed_service_code');
  await createSubmittedReport(user);
  await syncCity(server);

  const items = await getNearbyRequests();

  expect(items).toHaveLength(1);
});

it('removes a request when the city closes it', async () => {
  const [ticket] = addOtherTickets(fakeCity, 1);
  await syncCity(server);
  fakeCity.closeTicket(ticket.token, 'resolved');

  await syncCity(server);

  expect(await getNearbyRequests()).toEqual([]);
});

it.each([
  ['keeps', 29, 1],
  ['removes', 31, 0],
])('%s a request that was last seen %i days ago', async (_action, ageDays, itemCount) => {
  addOtherTickets(fakeCity, 1);
  await syncCity(server);
  fakeCity.clearRecords();
  await server.db.update(openCityRequests).set({ seenAt: subDays(new Date(), ageDays) });

  await syncCity(server);

  expect(await getNearbyRequests()).toHaveLength(itemCount);
});
