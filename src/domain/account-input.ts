import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import limits from '@/data/input-limits.json';
import { countCharacters } from '@/domain/text';

const DEFAULT_COUNTRY = 'US';

/** Accepts an address as typed or pasted: full-width, with `mailto:`, or as `Name <address>`. */
export function normalizeEmail(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/。/g, '.')
    .replace(/^.*<(.*)>/, '$1')
    .trim()
    .replace(/^mailto:|[.,;]+$/gi, '')
    .toLowerCase();
}

/** Catches typing mistakes before a request is made; the server has the complete rule. */
export function isPlausibleEmail(input: string): boolean {
  return /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/.test(normalizeEmail(input));
}

/** Extracts the code from what was typed or pasted, such as "482 915" or "Code: 482915". */
export function normalizeSignInCode(input: string): string {
  return input.normalize('NFKC').replace(/\D/g, '').slice(0, limits.signInCodeLength);
}

export function isValidDisplayName(input: string): boolean {
  return countCharacters(input) <= limits.displayNameMaxLength;
}

/** An empty `input` is valid, because it clears the number. */
export function isValidPhone(input: string): boolean {
  if (!input.trim()) return true;
  return parsePhoneNumberFromString(input.normalize('NFKC'), DEFAULT_COUNTRY)?.isValid() ?? false;
}

export function formatPhone(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone, DEFAULT_COUNTRY);
  if (!phoneNumber) return phone;
  return phoneNumber.country === DEFAULT_COUNTRY
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
