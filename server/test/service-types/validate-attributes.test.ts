import { expect, it } from 'vitest';
import { validateAttributes } from '../../src/modules/service-types/validate-attributes.js';

function defineAttribute(fields = {}) {
  return {
    code: 'form.Field',
    description: 'Field',
    datatype: 'string' as const,
    datatypeDescription: null,
    required: true,
    variable: true,
    values: ['a', 'b'].map((key) => ({ key, name: key })),
    ...fields,
  };
}

it.each([
  ['singlevaluelist', 'a', 'a'],
  ['singlevaluelist', ['a'], 'a'],
  ['multivaluelist', 'a', ['a']],
  ['multivaluelist', ['a', 'b', 'a'], ['a', 'b']],
  ['number', '2.5', '2.5'],
  ['datetime', '2026-10-31T14:07:48-07:00', '2026-10-31T14:07:48-07:00'],
])('accepts the %s value %j', (datatype, value, expected) => {
  const attributes = validateAttributes([defineAttribute({ datatype })], { 'form.Field': value });

  expect(attributes).toEqual({ 'form.Field': expected });
});

it.each([
  ['string', '', 'Required'],
  ['multivaluelist', [], 'Required'],
  ['singlevaluelist', 'c', '"c" is not a listed key'],
  ['singlevaluelist', ['a', 'b'], 'Must have one value'],
  ['multivaluelist', ['a', 'c'], '"c" is not a listed key'],
  ['number', 'two', 'Must be a number'],
  ['datetime', 'Tuesday', 'Must be an ISO 8601 date'],
])('rejects the %s value %j', (datatype, value, message) => {
  const definitions = [defineAttribute({ datatype })];

  expect(() => validateAttributes(definitions, { 'form.Field': value })).toThrow(message);
});

it.each([
  ['a blank optional value', { required: false }, { 'form.Field': '' }],
  ['a value for display text', { variable: false }, { 'form.Field': 'a' }],
  ['an unknown code', { required: false }, { removed: 'a' }],
])('drops %s', (_name, fields, input) => {
  const attributes = validateAttributes([defineAttribute(fields)], input);

  expect(attributes).toEqual({});
});
