import { expect, it } from 'vitest';
import { getClosureReason } from '../../src/modules/reports/closure-reason.js';
import { measurePercent, readCityCsv } from './city-files.js';

const notes = readCityCsv('cases-311-2025-sample-vw6y-z8j6.csv.gz')
  .filter((row) => row.status_description === 'Closed')
  .map((row) => row.status_notes);

it.each([
  ['resolved', 64],
  ['no_action', 17],
  ['duplicate', 7],
  ['not_found', 4],
  ['transferred', 3],
  ['other', 5],
])('gives %s for about %d percent of closed cases', (reason, expectedPercent) => {
  const percent = measurePercent(notes, (note) => getClosureReason(note) === reason);

  expect(Math.round(percent)).toBe(expectedPercent);
});

it.each([/duplicate/i, /transfer/i, /unable.to/i, /no work/i, /no response/i, /work order/i])(
  'never reads a note that matches %s as resolved',
  (pattern) => {
    const reasons = notes.filter((note) => pattern.test(note)).map(getClosureReason);

    expect(reasons).not.toHaveLength(0);
    expect(reasons).not.toContain('resolved');
  },
);
