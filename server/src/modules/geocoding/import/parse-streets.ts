import { z } from 'zod';
import { type CsvRow, parseCsv, parseCsvRow } from '../../../parse-csv.js';
import type { AddressRange, StreetSegment } from '../street-index.js';
import { cityPositionSchema } from './city-position.js';
import { DOWNLOAD_ROW_LIMIT } from './datasets.js';
import { formatStreetName } from './street-name.js';

const API_DEFAULT_ROW_LIMIT = 1000;

// Paper streets exist only on maps, and freeways and ramps pass over the streets that people mean.
const EXCLUDED_LAYER_PATTERN = /^(PAPER|PSEUDO|PRIVATE_PARKING|FREEWAYS)/i;
const EXCLUDED_NAME_PATTERN = /^UNNAMED\b|\bRAMP$|^$/i;

// The API writes 1200 as "1200.0" and the website's export as "1,200". Blank and 0 mean none.
const houseNumberSchema = z
  .string()
  .regex(/^((\d+|\d{1,3},\d{3})(\.00?)?)?$/, 'expected a whole number')
  .transform((text) => Number(text.replace(',', '')));

const lineStringSchema = z
  .string()
  .regex(/^LINESTRING\s*\([^()]+\)$/i, 'expected a WKT LINESTRING')
  .transform((text) => text.split(',').map((pair) => pair.match(/-?[\d.]+/g)?.map(Number)))
  .pipe(z.array(cityPositionSchema).min(2));

const streetStatusSchema = z.object({
  streetname: z.string(),
  layer: z.string(),
  active: z.stringbool({ error: 'expected true or false' }),
});

const HALF_RANGE_MESSAGE = 'expected both ends of the address range, or neither';

const streetGeometrySchema = z
  .object({
    line: lineStringSchema,
    lf_fadd: houseNumberSchema,
    lf_toadd: houseNumberSchema,
    rt_fadd: houseNumberSchema,
    rt_toadd: houseNumberSchema,
  })
  .refine((row) => !row.lf_fadd === !row.lf_toadd, { path: ['lf_fadd'], error: HALF_RANGE_MESSAGE })
  .refine((row) => !row.rt_fadd === !row.rt_toadd, {
    path: ['rt_fadd'],
    error: HALF_RANGE_MESSAGE,
  });

const REQUIRED_COLUMNS = Object.keys({
  ...streetStatusSchema.shape,
  ...streetGeometrySchema.shape,
});

/** Parses the CSV of DataSF's "Streets - Active and Retired" and keeps the streets that exist. */
export function parseStreets(csvText: string): StreetSegment[] {
  const rows = parseCsv(csvText, REQUIRED_COLUMNS);
  if (rows.length === API_DEFAULT_ROW_LIMIT || rows.length === DOWNLOAD_ROW_LIMIT) {
    throw new Error(`The CSV has exactly ${rows.length} rows, so the API's $limit truncated it`);
  }
  const segments = rows.map(toSegment).filter((segment) => segment !== null);
  if (segments.length === 0) throw new Error('The CSV has no active street with a streetname');
  return segments;
}

function toSegment(row: CsvRow): StreetSegment | null {
  const { streetname, layer, active } = parseCsvRow(streetStatusSchema, row);
  if (!active || EXCLUDED_LAYER_PATTERN.test(layer) || EXCLUDED_NAME_PATTERN.test(streetname)) {
    return null;
  }
  const geometry = parseCsvRow(streetGeometrySchema, row);
  return {
    name: formatStreetName(streetname),
    points: geometry.line,
    leftRange: toAddressRange(geometry.lf_fadd, geometry.lf_toadd),
    rightRange: toAddressRange(geometry.rt_fadd, geometry.rt_toadd),
  };
}

function toAddressRange(first: number, last: number): AddressRange | null {
  return first === 0 ? null : [first, last];
}
