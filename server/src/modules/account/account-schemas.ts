import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import inputLimits from '../../data/input-limits.json' with { type: 'json' };
import { dateTimeSchema } from '../../http/schemas.js';
import { createSingleLineSchema, normalizeIdentifier } from '../../http/text-schemas.js';

const displayNameSchema = createSingleLineSchema({
  maxLength: inputLimits.displayNameMaxLength,
}).transform((name) => name || null);

const phoneSchema = z
  .string()
  .overwrite(normalizeIdentifier)
  .transform((text, context) => {
    if (text === '') return null;
    const phoneNumber = parsePhoneNumberFromString(text, 'US');
    if (phoneNumber?.isValid() && !phoneNumber.ext) return phoneNumber.number;
    context.addIssue('Must be a phone number with its area code and no extension');
    return z.NEVER;
  });

export const accountUpdateSchema = z
  .object({
    displayName: displayNameSchema.nullish(),
    phone: phoneSchema.nullish(),
    anonymousDefault: z.boolean().optional(),
  })
  .meta({ id: 'AccountUpdate', description: 'An empty string or null clears a field.' });

export type AccountUpdate = z.output<typeof accountUpdateSchema>;

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string().nullable(),
    phone: z.string().nullable().meta({ description: 'In E.164 format.' }),
    anonymousDefault: z.boolean(),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'User' });
