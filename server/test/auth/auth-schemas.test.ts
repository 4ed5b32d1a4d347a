import { describe, expect, it } from 'vitest';
import { emailSchema, signInCodeSchema } from '../../src/modules/auth/auth-schemas.js';

describe('emailSchema', () => {
  it.each([
    ['capitals', 'Pat@Example.ORG'],
    ['surrounding whitespace', ' pat@example.org\u00a0\n'],
    ['invisible characters', '\u202apat@example.org\u200b\u202c'],
    ['full-width characters', 'ｐａｔ＠ｅｘａｍｐｌｅ。ｏｒｇ'],
    ['a display name', '"Lee, Pat" <pat@example.org>'],
    ['a mailto scheme', 'mailto:pat@example.org'],
    ['trailing punctuation', 'pat@example.org. '],
  ])('normalizes an address with %s', (_variant, input) => {
    expect(emailSchema.parse(input)).toBe('pat@example.org');
  });

  it.each(['jose\u0301@bu\u0308cher.example', 'josé@xn--bcher-kva.example'])(
    'normalizes the international address %s',
    (input) => {
      expect(emailSchema.parse(input)).toBe('josé@bücher.example');
    },
  );

  it.each([
    ['no text', ''],
    ['no domain', 'pat'],
    ['no top-level domain', 'pat@example'],
    ['a comma for a dot', 'pat@example,org'],
    ['two dots in a row', 'pat..lee@example.org'],
    ['a space', 'pat lee@example.org'],
    ['two addresses', 'pat@example.org, sam@example.org'],
    ['a second line', 'pat@example.org\r\nBcc: sam@example.org'],
    ['a NUL character', 'pat\0@example.org'],
    ['more than 254 characters', `${'a'.repeat(243)}@example.org`],
  ])('rejects input with %s', (_variant, input) => {
    expect(emailSchema.safeParse(input).success).toBe(false);
  });
});

describe('signInCodeSchema', () => {
  it.each(['012345', ' 012 345\n', '012-345', '０１２３４５'])('normalizes %j', (input) => {
    expect(signInCodeSchema.parse(input)).toBe('012345');
  });

  it.each(['12345', '1234567', 'abcdef', 123456])('rejects %j', (input) => {
    expect(signInCodeSchema.safeParse(input).success).toBe(false);
  });
});
