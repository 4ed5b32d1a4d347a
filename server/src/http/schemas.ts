import { z } from 'zod';

export const languageSchema = z.enum(['en', 'es', 'zh-Hant', 'fil']).meta({ id: 'Language' });

export type Language = z.output<typeof languageSchema>;

/** A `Date` in a response, which JSON serializes as an ISO 8601 string in UTC. */
export const dateTimeSchema = z.date().meta({ format: 'date-time' });

/** Lowercased, so that it compares equal to the same id read from PostgreSQL. */
export const uuidSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: uuidSchema });

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Reads a number from a query string. Unlike `z.coerce`, it rejects a blank value. */
export function createQueryNumberSchema(schema: z.ZodNumber): z.ZodType<number> {
  return z
    .preprocess(
      (value) => (typeof value === 'string' && value.trim() ? Number(value) : value),
      schema,
    )
    .nonoptional();
}

export const coordinatesQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
});
