import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { getExternalDataPath } from '../support/external-data.js';

type Row = Record<string, string>;

export function readCityCsv(fileName: string) {
  const bytes = readFileSync(getExternalDataPath('city', fileName));
  return parse<Row>(fileName.endsWith('.gz') ? gunzipSync(bytes) : bytes, { columns: true });
}

/** Prints and returns the percentage of `items` that satisfy `predicate`. */
export function measurePercent<Item>(items: Item[], predicate: (item: Item) => boolean) {
  const percent = (100 * items.filter(predicate).length) / items.length;
  console.log(`${percent.toFixed(1)}% of ${items.length}`);
  return percent;
}
