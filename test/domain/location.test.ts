import { isInsideCity } from '@/domain/city-boundary';
import { convertMetersToFeet, isFixFresh, isLocationInaccurate } from '@/domain/location';
import { getEnclosingRegion } from '@/domain/map-region';
import { getExifCaptureTime, getExifPosition, isOldPhoto } from '@/domain/photo-metadata';
import { MISSION, OAKLAND } from '../support/factories';

const HOUR_MS = 3_600_000;

it.each([
  ['the Mission', true, MISSION],
  ['Treasure Island', true, { lat: 37.8235, lng: -122.3706 }],
  ['Daly City', false, { lat: 37.6879, lng: -122.4702 }],
  ['Oakland', false, OAKLAND],
])('isInsideCity answers %s with %s', (_name, expected, position) => {
  expect(isInsideCity(position)).toBe(expected);
});

it.each([
  [{ source: 'device', accuracyMeters: 50 }, false],
  [{ source: 'device', accuracyMeters: 51 }, true],
  [{ source: 'manual' }, false],
])('isLocationInaccurate answers %j with %s', (fields, expected) => {
  expect(isLocationInaccurate({ ...MISSION, ...fields })).toBe(expected);
});

it.each([
  [120, true],
  [121, false],
])('isFixFresh answers a fix of %i s ago with %s', (ageSeconds, expected) => {
  const timestampMs = Date.now() - ageSeconds * 1000;

  expect(isFixFresh({ ...MISSION, accuracyMeters: 5, timestampMs })).toBe(expected);
});

it.each([
  [0, 10],
  [75, 250],
])('convertMetersToFeet rounds %i m to %i ft', (meters, expected) => {
  expect(convertMetersToFeet(meters)).toBe(expected);
});

it('getEnclosingRegion contains every position', () => {
  const region = getEnclosingRegion([MISSION, OAKLAND]);

  for (const { lat, lng } of [MISSION, OAKLAND]) {
    expect(Math.abs(lat - region.lat)).toBeLessThan(region.latSpan / 2);
    expect(Math.abs(lng - region.lng)).toBeLessThan(region.lngSpan / 2);
  }
});

describe('photo metadata', () => {
  it.each([
    ['signed by Android', { GPSLongitude: -122.419, GPSLongitudeRef: 'W' }],
    ['signed without a reference', { GPSLongitude: -122.419 }],
    ['unsigned from iOS', { GPSLongitude: 122.419, GPSLongitudeRef: 'W' }],
  ])('reads a western longitude that is %s', (_name, tags) => {
    expect(getExifPosition({ GPSLatitude: 37.76, ...tags })).toEqual(MISSION);
  });

  it.each([{ GPSLatitude: 37.76 }, { GPSLatitude: 91, GPSLongitude: 10 }])(
    'finds no position in %j',
    (tags) => {
      expect(getExifPosition(tags)).toBeNull();
    },
  );

  it.each([
    [
      { DateTimeOriginal: '2026:06:01 08:15:00', OffsetTimeOriginal: '+08:00' },
      '2026-06-01T00:15:00.000Z',
    ],
    [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
  ])('reads the capture time of %j as %s', (tags, expected) => {
    expect(getExifCaptureTime(tags)).toBe(expected);
  });

  it.each([
    [47, false],
    [49, true],
  ])('answers whether a photo of %i hours ago is old with %s', (ageHours, expected) => {
    expect(isOldPhoto(new Date(Date.now() - ageHours * HOUR_MS).toISOString())).toBe(expected);
  });
});
