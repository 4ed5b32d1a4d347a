import { beforeEach, expect, it } from 'vitest';
import { FAKE_SERVICES } from '../../dev/fake-city/services.js';
import { serviceTypes } from '../../src/db/schema/service-types.js';
import { updateCityState } from '../../src/modules/city/city-state-repository.js';
import { startReportFixture } from '../support/report-fixture.js';
import { syncCity } from '../support/reports.js';

const GRAFFITI_DEFINITION_PATH = '/services/input%3AGraffiti.json';

const { server, fakeCity } = await startReportFixture();

async function expireCache() {
  await server.db.update(serviceTypes).set({ cachedAt: new Date(0) });
  await updateCityState(server.db, { servicesRefreshedAt: new Date(0) });
}

async function getServices() {
  const response = await server.api.get('/services').expect(200);
  return response.body.items;
}

function stubResponse(stubbedPath: string, status: number, body: unknown) {
  fakeCity.setFaultSelector(({ path }) => (path === stubbedPath ? { status, body } : null));
}

function getServiceCallPaths() {
  return fakeCity
    .getCalls()
    .map(({ path }) => path)
    .filter((path) => path.startsWith('/services'));
}

beforeEach(async () => {
  await expireCache();
  await syncCity(server);
  fakeCity.clearRecords();
});

it("lists the services in the city's order without a bearer token", async () => {
  const services = await getServices();

  expect(services).toMatchObject(
    FAKE_SERVICES.map(({ code, name, keywords }) => ({ code, name, keywords })),
  );
});

it('includes the attribute definitions', async () => {
  const services = await getServices();

  expect(services.find(({ name }) => name === 'Illegal parking').attributes).toMatchObject([
    { code: 'Nature_of_request', datatype: 'singlevaluelist', required: true },
    { code: 'txtReg', description: 'License plate', datatype: 'string', values: [] },
  ]);
});

it('does not read the service list while the cache is fresh', async () => {
  await syncCity(server);

  expect(getServiceCallPaths()).toEqual([]);
});

it('removes the services that the city no longer lists', async () => {
  await expireCache();
  stubResponse('/services.json', 200, [
    { service_code: 'new', service_name: 'New', metadata: false },
  ]);

  await syncCity(server);

  expect(await getServices()).toMatchObject([{ code: 'new' }]);
});

it.each([
  ['is empty', []],
  ['is HTML', '<html></html>'],
])('keeps the cache when the service list %s', async (_name, body) => {
  await expireCache();
  stubResponse('/services.json', 200, body);

  await syncCity(server);

  expect(await getServices()).toHaveLength(FAKE_SERVICES.length);
});

it.each([404, 500])('keeps the cached attributes when a definition returns %i', async (status) => {
  await expireCache();
  stubResponse(GRAFFITI_DEFINITION_PATH, status, '<html></html>');

  await syncCity(server);

  const services = await getServices();
  expect(services.find(({ name }) => name === 'Graffiti').attributes).toHaveLength(1);
});

it('reads only the failed definition again at the next sync', async () => {
  await expireCache();
  stubResponse(GRAFFITI_DEFINITION_PATH, 500, '');
  await syncCity(server);
  fakeCity.setFaultSelector(() => null);
  fakeCity.clearRecords();

  await syncCity(server);

  expect(getServiceCallPaths()).toEqual(['/services.json', GRAFFITI_DEFINITION_PATH]);
});
