import { expect, it } from 'vitest';
import { parseStreets } from '../../src/modules/geocoding/import/parse-streets.js';
import { createStreetsCsv, STREET_SEGMENT } from './dataset-fixtures.js';

const csv = createStreetsCsv();

it.each([
  ["the API's format", csv],
  ['a byte order mark', `\uFEFF${csv}`],
  ['CRLF line ends', csv.replaceAll('\n', '\r\n')],
  ['mixed line ends', csv.replace('\n', '\r\n')],
  ['blank rows', `${csv}\n  \n,,,,,,,\n`],
  ['semicolons', createStreetsCsv([{}], ';')],
  ['tabs', createStreetsCsv([{}], '\t')],
  ['uppercase columns and booleans', csv.toUpperCase()],
  ['thousands separators', createStreetsCsv([{ lf_fadd: '1,001' }])],
  ['padded values', createStreetsCsv([{ streetname: ' VALENCIA  ST ', rt_fadd: ' 1000 ' }])],
])('reads the same segment from a CSV with %s', (_form, csvText) => {
  expect(parseStreets(csvText)).toEqual([STREET_SEGMENT]);
});

it.each([
  ['a retired street without geometry', { active: 'false', line: '' }],
  ['a paper street', { layer: 'PAPER_WATER' }],
  ['a freeway', { layer: 'FREEWAYS' }],
  ['a ramp', { streetname: 'SUNSET BLVD ON RAMP' }],
  ['an unnamed street', { streetname: 'UNNAMED 010' }],
])('omits %s', (_kind, fields) => {
  expect(parseStreets(createStreetsCsv([fields, {}]))).toEqual([STREET_SEGMENT]);
});

it.each(['0.0', ''])('reads the address range "%s" as none', (value) => {
  const [segment] = parseStreets(createStreetsCsv([{ lf_fadd: value, lf_toadd: value }]));

  expect(segment.leftRange).toBeNull();
});

it.each([
  ['03RD ST', '3rd St'],
  ['MCALLISTER ST', 'McAllister St'],
  ['OFARRELL ST', "O'Farrell St"],
  ['LAPU-LAPU ST', 'Lapu-Lapu St'],
  ['AVENUE OF THE PALMS', 'Avenue of the Palms'],
  ['THE EMBARCADERO', 'The Embarcadero'],
  ['09TH TI ST', '9th St (Treasure Island)'],
  ['CE\u0301SAR CHA\u0301VEZ ST', 'César Chávez St'],
])('formats the name %s as %s', (streetname, expectedName) => {
  const [segment] = parseStreets(createStreetsCsv([{ streetname }]));

  expect(segment.name).toBe(expectedName);
});

it.each([
  [{ lf_fadd: 'n/a' }, 'Line 3, column lf_fadd, value "n/a": expected a whole number'],
  [{ rt_toadd: '1.098' }, 'Line 3, column rt_toadd, value "1.098": expected a whole number'],
  [{ lf_fadd: '' }, 'Line 3, column lf_fadd, value "": expected both ends'],
  [{ active: '' }, 'Line 3, column active, value "": expected true or false'],
  [{ line: 'POINT (-122.42 37.76)' }, 'expected a WKT LINESTRING'],
  [{ line: 'LINESTRING (37.76 -122.42, 37.75 -122.42)' }, '[37.76,-122.42] is not a WGS 84'],
])('names the cause when a row has %j', (fields, expectedMessage) => {
  expect(() => parseStreets(createStreetsCsv([{}, fields]))).toThrow(expectedMessage);
});

it.each([
  ['a missing column', csv.replace('"layer"', '"kind"'), 'lacks the columns layer'],
  ['no rows', createStreetsCsv([]), 'no active street'],
  ["the API's default of 1,000 rows", createStreetsCsv(Array(1000).fill({})), '$limit truncated'],
])('rejects a CSV with %s', (_fault, csvText, expectedMessage) => {
  expect(() => parseStreets(csvText)).toThrow(expectedMessage);
});
