import { expect, it } from 'vitest';
import {
  buildCityDescription,
  createCorrelationId,
  getMatchKeys,
} from '../../src/modules/reports/delivery/city-description.js';

const REPORT = {
  description: 'Colchón en la acera.',
  aiDescription: null,
  englishDescription: null,
  previousCityRequestId: null,
  correlationId: 'K7MX29QD',
};
const TRANSLATION = { aiDescription: REPORT.description, englishDescription: 'A mattress.' };

it.each([
  ['ends with the correlation id', {}, 'Colchón en la acera. (K7MX29QD)'],
  ['has parentheses for square brackets', { description: '[a] [b] c' }, '(a) (b) c (K7MX29QD)'],
  [
    'has the translation of an unedited draft',
    TRANSLATION,
    'Colchón en la acera.\n\nEnglish: A mattress. (K7MX29QD)',
  ],
  [
    'omits the translation of an edited draft',
    { ...TRANSLATION, description: 'Un sofá.' },
    'Un sofá. (K7MX29QD)',
  ],
  [
    'cites the earlier request',
    { previousCityRequestId: '2020001' },
    'Colchón en la acera.\n\nEarlier request: 2020001 (K7MX29QD)',
  ],
])('builds a description that %s', (_name, fields, expected) => {
  const { text } = buildCityDescription({ ...REPORT, ...fields });

  expect(text).toBe(expected);
});

it.each([
  [3989, ' (K7MX29QD)'],
  [3990, ''],
  [4000, ''],
])('follows a description of %i characters with "%s" only', (length, suffix) => {
  const description = 'a'.repeat(length);
  const fields = { description, aiDescription: description, previousCityRequestId: '2020001' };

  const { text } = buildCityDescription({ ...REPORT, ...TRANSLATION, ...fields });

  expect(text).toBe(description + suffix);
});

it.each([
  ['short', 'Colchón [grande] en la acera.'],
  ['long', 'Colchón [grande] \n x'.repeat(200)],
])(
  'matches a %s description whose whitespace, case and Unicode form changed',
  (_name, description) => {
    const { text, matchKey } = buildCityDescription({
      ...REPORT,
      description,
      correlationId: createCorrelationId(),
    });

    const matchKeys = getMatchKeys(
      ` ${text.replace(/\s+/g, '\r\n').toLowerCase().normalize('NFD')}`,
    );

    expect(matchKeys).toContain(matchKey);
  },
);

it.each([
  ['has the same text without the correlation id', 'Colchón en la acera.'],
  ['quotes the correlation id before its own', 'Colchón en la acera. (K7MX29QD) (BBBBBBBB)'],
])('does not match a description that %s', (_name, cityDescription) => {
  const matchKeys = getMatchKeys(cityDescription);

  expect(matchKeys).not.toContain(buildCityDescription(REPORT).matchKey);
});
