import { describe, expect, it } from 'vitest';
import { getDistanceMeters } from '../../src/modules/geocoding/coordinates.js';
import { createGeocoder } from '../../src/modules/geocoding/geocoder.js';
import { buildStreetIndex } from '../../src/modules/geocoding/import/build-street-index.js';
import { readDatasetFile } from '../../src/modules/geocoding/import/datasets.js';
import { formatStreetName } from '../../src/modules/geocoding/import/street-name.js';
import { getExternalDataPath } from '../support/external-data.js';
import { measurePercent, readCityCsv } from './city-files.js';

const cityDirectory = getExternalDataPath('city');
const geocoder = createGeocoder(
  await buildStreetIndex((dataset) => readDatasetFile(cityDirectory, dataset)),
);

describe('reverseGeocode', () => {
  const results = readCityCsv('ground-truth.csv').map((row) => {
    const result = geocoder.reverseGeocode({ lat: Number(row.lat), lng: Number(row.lng) });
    const [, number, street] = /^(?:(\d+) )?(.*)$/.exec(result.address ?? '');
    const isSameStreet = street === formatStreetName(row.street);
    const isSameHundred = Math.floor(number / 100) === Math.floor(row.address_number / 100);
    return {
      street: isSameStreet,
      'hundred-block': isSameStreet && isSameHundred,
      neighborhood: result.neighborhood === row.analysis_neighborhood,
      district: result.district === Number(row.supervisor_district),
    };
  });

  it.each([
    ['street', 85],
    ['hundred-block', 84],
    ['neighborhood', 99],
    ['district', 99],
  ])('names the right %s for at least %d percent of known points', (field, minPercent) => {
    expect(measurePercent(results, (result) => result[field])).toBeGreaterThanOrEqual(minPercent);
  });
});

const TYPE_WORDS = { ST: 'Street', AVE: 'Avenue', BLVD: 'Boulevard', DR: 'Drive', CT: 'Court' };
const TYPE_PATTERN = /(?<= )(ST|AVE|BLVD|DR|CT)$/;
const SPELLINGS = {
  'as published': (name) => name,
  'with the type in full': (name) => name.replace(TYPE_PATTERN, (type) => TYPE_WORDS[type]),
  'without the type': (name) => name.replace(TYPE_PATTERN, '').replace(/^0/, '').toLowerCase(),
  'with two letters swapped': (name) =>
    name.replace(/\b([A-Z]{3})([A-Z])([A-Z])(?=[A-Z])/, '$1$3$2'),
};

// These samples exclude the rows on which the search rules were developed.
const addresses = readCityCsv('addresses-eas-3mea-di5p.csv.gz').filter(
  (_row, index) => index % 100 === 61,
);
const intersections = readIntersections();

/** Samples the city's list of intersections, and keeps those of two built, named surface streets. */
function readIntersections() {
  const nodePositions = new Map();
  for (const row of readCityCsv('streets-3psu-pn9h.csv.gz')) {
    const isExcluded = /PAPER|FREEWAY|UNNAMED|RAMP/.test(`${row.layer} ${row.streetname}`);
    if (row.active !== 'true' || isExcluded) continue;
    const values = row.line.match(/-?[\d.]+/g).map(Number);
    nodePositions.set(`${parseInt(row.f_node_cnn)} ${row.streetname}`, values.slice(0, 2));
    nodePositions.set(`${parseInt(row.t_node_cnn)} ${row.streetname}`, values.slice(-2));
  }
  return readCityCsv('intersections-sw2d-qfup.csv.gz')
    .filter((_row, index) => index % 10 === 7)
    .flatMap((row) => {
      const names = [row.streetname, row.from_st.split(' \\ ')[0]];
      const [position, crossPosition] = names.map((name) =>
        nodePositions.get(`${row.cnn} ${name}`),
      );
      if (!position || !crossPosition || names[0] === names[1]) return [];
      return [{ names, lng: position[0], lat: position[1] }];
    });
}

function isFirstMatchWithin(query, coordinates, maxDistanceMeters) {
  const [match] = geocoder.searchAddresses(query);
  return match !== undefined && getDistanceMeters(match, coordinates) <= maxDistanceMeters;
}

describe.each(Object.entries(SPELLINGS))('searchAddresses for names %s', (_form, spellName) => {
  it('is within 100 m for at least 92 percent of addresses', () => {
    const percent = measurePercent(addresses, (row) => {
      const query = `${row.address_number}${row.address_number_suffix} ${spellName(row.street_full_street_name)}`;
      return isFirstMatchWithin(
        query,
        { lat: Number(row.latitude), lng: Number(row.longitude) },
        100,
      );
    });

    expect(percent).toBeGreaterThanOrEqual(92);
  });

  it('is within 50 m for at least 96 percent of intersections', () => {
    const percent = measurePercent(intersections, (intersection) =>
      isFirstMatchWithin(intersection.names.map(spellName).join(' and '), intersection, 50),
    );

    expect(percent).toBeGreaterThanOrEqual(96);
  });
});
