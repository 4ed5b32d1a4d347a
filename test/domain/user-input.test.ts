import {
  formatPhone,
  isPlausibleEmail,
  isValidDisplayName,
  isValidPhone,
  normalizeEmail,
  normalizeSignInCode,
} from '@/domain/account-input';
import { searchContacts } from '@/domain/contacts';
import { matchesSearch } from '@/domain/text';

describe('account fields', () => {
  it.each([
    ' Pat@Example.org\n',
    'mailto:pat@example.org',
    'Pat Lee <pat@example.org>',
    'ｐａｔ＠ｅｘａｍｐｌｅ。ｏｒｇ',
    '\u200bpat@example.org.',
  ])('normalizes the e-mail address %j', (input) => {
    expect(normalizeEmail(input)).toBe('pat@example.org');
  });

  it.each([
    ["o'neil+311@example.co.uk", true],
    ['pat@example', false],
    ['pat@example,org', false],
    ['pat lee@example.org', false],
  ])('answers whether "%s" is an e-mail address with %s', (input, expected) => {
    expect(isPlausibleEmail(input)).toBe(expected);
  });

  it.each(['482 915', 'Code: 482915', '４８２９１５', '4829157'])(
    'reads the code in "%s"',
    (input) => {
      expect(normalizeSignInCode(input)).toBe('482915');
    },
  );

  it.each([
    ['', true],
    ['415.555.0100', true],
    ['\u202d(415) 555-0100\u202c', true],
    ['（４１５）５５５－０１００', true],
    ['+63 917 555 0100', true],
    ['555-0100', false],
  ])('answers whether %j is a valid phone field with %s', (input, expected) => {
    expect(isValidPhone(input)).toBe(expected);
  });

  it.each([
    ['+14155550100', '(415) 555-0100'],
    ['+639175550100', '+63 917 555 0100'],
  ])('formats %s as %s', (phone, expected) => {
    expect(formatPhone(phone)).toBe(expected);
  });

  it.each([
    [100, true],
    [101, false],
  ])('answers whether a name of %i code points is valid with %s', (length, expected) => {
    expect(isValidDisplayName('𠮷'.repeat(length))).toBe(expected);
  });
});

describe('search', () => {
  const contacts = [
    { name: 'Public Works', role: 'Streets', district: null, phone: '415-555-0105' },
    { name: 'José O’Neil', role: 'Supervisor', district: 5, phone: '415-555-0111' },
    { name: 'Jane Doe', role: 'Supervisor', district: 11, phone: '415-555-0122' },
  ];

  it.each([
    ['WORKS public', 'Public Works'],
    ["jose o'neil", 'José O’Neil'],
    ['5', 'José O’Neil'],
    ['supervisor D11', 'Jane Doe'],
    ['第11區', 'Jane Doe'],
    ['(415) 555-0122', 'Jane Doe'],
  ])('answers "%s" with the contact %s', (query, name) => {
    expect(searchContacts(contacts, query, () => '')).toMatchObject([{ name }]);
  });

  it.each([
    ['caido arbol', true],
    ['arbol seco', false],
  ])('answers whether "%s" matches "Árbol caído" with %s', (query, expected) => {
    expect(matchesSearch('Árbol caído', query)).toBe(expected);
  });
});
