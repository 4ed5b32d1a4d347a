import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

const CITY_TIME_ZONE = tz('America/Los_Angeles');
export const IDENTIFIER_MAX_LENGTH = 200;

/** Non-empty text or a JSON number, without the code points that PostgreSQL rejects. */
export const textSchema = z
  .union([z.string(), z.number()])
  .transform((value) =>
    String(value)
      .replace(/[\0\p{Surrogate}]/gu, '')
      .trim(),
  )
  .pipe(z.string().min(1));

export const identifierSchema = textSchema.pipe(z.string().max(IDENTIFIER_MAX_LENGTH));

export const numberSchema = textSchema.transform(Number).pipe(z.number());

export const booleanSchema = z.union([z.boolean(), z.stringbool()]);

/** Servers write 0.0 for an unknown coordinate. */
export const coordinateSchema = numberSchema.refine((degrees) => degrees !== 0);

/** A datetime without an offset is in the city's time zone. */
export const datetimeSchema = textSchema
  .transform((value) => new Date(parseISO(value, { in: CITY_TIME_ZONE }).getTime()))
  .pipe(z.date().min(new Date('2000-01-01')).max(new Date('2100-01-01')));

/** Reads an absent or malformed field as null, so that the rest of its record stays usable. */
export function defaultToNull<T>(schema: z.ZodType<T>): z.ZodType<T | null> {
  return schema.nullable().default(null).catch(null);
}

/** Reads an array and omits its malformed elements. */
export function omitInvalidElements<T>(elementSchema: z.ZodType<T>): z.ZodType<T[]> {
  return z
    .array(defaultToNull(elementSchema))
    .transform((elements) => elements.filter((element) => element !== null));
}

/** Reads a one-element array, or the bare element. An empty array is null. */
export function unwrapSingleElement<T>(elementSchema: z.ZodType<T>): z.ZodType<T | null> {
  return z.union([z.array(elementSchema).transform(([first]) => first ?? null), elementSchema]);
}
