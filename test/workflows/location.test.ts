import * as Location from 'expo-location';

import { validateLocation } from '@/domain/draft-validation';
import { createCameraDraft } from '@/services/drafts/create-draft';
import { placeDraftPin } from '@/services/drafts/locate-draft';
import { submitReport } from '@/services/reports/report-actions';
import { getUnsentReport } from '@/stores/unsentReportsStore';
import { advanceTime } from '../support/app-process';
import { delayResult } from '../support/delay';
import { MISSION } from '../support/factories';
import { injectFault } from '../support/fake-networking';
import { createErrorResponse, server } from '../support/fake-server';
import {
  createDeviceLocation,
  createTemporaryFile,
  DEVICE_POSITION,
  phone,
} from '../support/phone';
import { choosePhoto, launchSignedIn, submitNewReport, takePhoto } from '../support/user-actions';

const TEN_MINUTES_MS = 600_000;
const EARLIER_POSITION = { lat: 37.7671, lng: -122.4214 };
const UNLOCATED_DRAFT = { location: null, isLocating: false };

const getCurrentPosition = jest.mocked(Location.getCurrentPositionAsync);

beforeEach(launchSignedIn);

it('submits the manual pin when a device fix arrives after it', async () => {
  const lateLocation = createDeviceLocation({ lat: 37.76027, lng: -122.419 });
  getCurrentPosition.mockReturnValueOnce(delayResult(lateLocation, 3000));
  const id = await takePhoto();

  placeDraftPin(id, MISSION);
  await advanceTime(3000);
  submitReport(id);
  await advanceTime();

  expect(server.reports).toMatchObject([MISSION]);
});

it('replaces a watched fix that is accurate but 10 minutes old', async () => {
  const fix = { ...EARLIER_POSITION, accuracyMeters: 5, timestampMs: Date.now() - TEN_MINUTES_MS };

  const id = createCameraDraft(createTemporaryFile(), fix);
  await advanceTime();

  expect(getUnsentReport(id).location).toMatchObject(DEVICE_POSITION);
});

it.each([
  ['is 10 minutes old', async () => createDeviceLocation(EARLIER_POSITION, TEN_MINUTES_MS)],
  ['fails', () => Promise.reject(new Error('Location services are disabled'))],
  ['never arrives', () => new Promise(() => {})],
])('asks for the pin when the fix %s', async (_name, getPosition) => {
  getCurrentPosition.mockImplementationOnce(getPosition);

  const id = await takePhoto();
  await advanceTime(15_000);

  expect(getUnsentReport(id)).toMatchObject(UNLOCATED_DRAFT);
});

it('asks for the pin when the permission prompt fails', async () => {
  phone.permissions.location.granted = false;
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockRejectedValueOnce(new Error('The current activity is no longer available'));

  const draft = await choosePhoto();

  expect(draft).toMatchObject(UNLOCATED_DRAFT);
});

it("does not give a photo without GPS the previous report's location", async () => {
  await submitNewReport();
  phone.permissions.location.granted = false;

  const draft = await choosePhoto();

  expect(draft).toMatchObject(UNLOCATED_DRAFT);
});

it("requires confirmation of the device's position for a library photo without GPS", async () => {
  const { location } = await choosePhoto();

  expect(location).toMatchObject(DEVICE_POSITION);
  expect(validateLocation(location)).toBe('pin_unconfirmed');
});

it('ignores the late address of an earlier pin', async () => {
  const id = await takePhoto();
  injectFault('GET /geocode', { delayMs: 3000 });
  placeDraftPin(id, EARLIER_POSITION);
  await advanceTime();
  server.address = { ...server.address, address: '2300 Mission St' };

  placeDraftPin(id, MISSION);
  await advanceTime(3000);

  expect(getUnsentReport(id).address.address).toBe('2300 Mission St');
});

it('keeps the pin, without an address, when geocoding fails', async () => {
  injectFault('GET /geocode', { response: createErrorResponse(500, 'internal_error') });

  const id = await takePhoto();

  expect(getUnsentReport(id)).toMatchObject({ location: DEVICE_POSITION, address: null });
});
