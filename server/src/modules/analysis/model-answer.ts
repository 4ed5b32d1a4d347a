import { z } from 'zod';
import { createTextSchema } from '../../http/text-schemas.js';
import type { ServiceType } from '../service-types/service-type-schemas.js';
import { getListAttributes } from './list-attributes.js';

// Two languages must fit into one city description. The prompt asks for far less.
const descriptionSchema = createTextSchema({ maxLength: 1800 });

/** What the server accepts. A faulty optional part does not discard the rest of the draft. */
export const modelAnswerSchema = z.object({
  englishDescription: descriptionSchema,
  serviceCode: z.string().nullable(),
  attributes: z.array(z.object({ code: z.string(), key: z.string() })).catch([]),
  confidence: z.number().min(0).max(1).nullable().catch(null),
  isEmergency: z.boolean(),
  hasPeople: z.boolean(),
  translatedDescription: descriptionSchema.catch(''),
});

export type ModelAnswer = z.output<typeof modelAnswerSchema>;

/**
 * What the model is told to produce, in the subset of JSON Schema that strict mode allows. A model
 * writes the fields in this order, so it describes the photo before it chooses a category.
 */
export function createOutputSchema(services: ServiceType[]): z.ZodObject {
  const attributes = services.flatMap(getListAttributes);
  const selectionSchema = z.object({
    code: z.enum(attributes.map(({ code }) => code)),
    key: z.enum(attributes.flatMap(({ values }) => values.map(({ key }) => key))),
  });
  return z.object({
    englishDescription: z.string(),
    serviceCode: z.enum(services.map(({ code }) => code)).nullable(),
    // An empty enum is invalid.
    ...(attributes.length > 0 && { attributes: z.array(selectionSchema) }),
    confidence: z.number(),
    isEmergency: z.boolean(),
    hasPeople: z.boolean(),
    translatedDescription: z.string(),
  });
}
