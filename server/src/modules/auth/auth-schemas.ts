import { domainToUnicode } from 'node:url';
import { z } from 'zod';
import inputLimits from '../../data/input-limits.json' with { type: 'json' };
import { normalizeIdentifier } from '../../http/text-schemas.js';

const { signInCodeLength } = inputLimits;

const EMAIL_MAX_LENGTH = 254;
const LOCAL_ATOM = /[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~-]+/u.source;
const DOMAIN_LABEL = /[\p{L}\p{M}\p{N}-]+/u.source;
const EMAIL_PATTERN = new RegExp(
  String.raw`^${LOCAL_ATOM}(\.${LOCAL_ATOM})*@(${DOMAIN_LABEL}\.)+\p{L}${DOMAIN_LABEL}$`,
  'u',
);

/** Gives every spelling of one address the same form, such as `Pat <PAT@example.org>;`. */
function normalizeEmailAddress(text: string): string {
  return normalizeIdentifier(text)
    .toLowerCase()
    .replaceAll('。', '.')
    .replace(/[.,;]$/, '')
    .replace(/^[^<>]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/, '')
    .replace(/(?<=@)[a-z\d.-]{1,253}$/, (domain) => domainToUnicode(domain));
}

export const emailSchema = z
  .string()
  .overwrite(normalizeEmailAddress)
  .max(EMAIL_MAX_LENGTH, { abort: true })
  .refine((email) => EMAIL_PATTERN.test(email), 'Must be one e-mail address');

export const signInCodeSchema = z
  .string()
  .overwrite((code) => normalizeIdentifier(code).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${signInCodeLength}}$`), `Must have ${signInCodeLength} digits`);
