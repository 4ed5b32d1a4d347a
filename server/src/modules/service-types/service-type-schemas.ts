import { z } from 'zod';
import { ATTRIBUTE_DATATYPES } from '../../clients/open311/response-schemas.js';
import inputLimits from '../../data/input-limits.json' with { type: 'json' };
import { dateTimeSchema } from '../../http/schemas.js';
import { createTextSchema } from '../../http/text-schemas.js';

const attributeTextSchema = createTextSchema({ maxLength: inputLimits.attributeMaxLength });

export const attributeValuesSchema = z
  .record(z.string(), z.union([attributeTextSchema, z.array(attributeTextSchema)]))
  .meta({
    id: 'AttributeValues',
    description: 'Maps an attribute code to its value. Only a multivaluelist has an array.',
  });

const serviceAttributeSchema = z
  .object({
    code: z.string(),
    description: z.string().meta({ description: 'The label.' }),
    datatype: z.enum(ATTRIBUTE_DATATYPES),
    datatypeDescription: z.string().nullable(),
    required: z.boolean(),
    variable: z.boolean().meta({ description: 'False for display text, which takes no value.' }),
    values: z.array(z.object({ key: z.string(), name: z.string() })),
  })
  .meta({ id: 'ServiceAttribute' });

export const serviceTypeSchema = z
  .object({
    code: z.string(),
    name: z.string(),
    group: z.string(),
    keywords: z.array(z.string()),
    attributes: z.array(serviceAttributeSchema),
    cachedAt: dateTimeSchema,
  })
  .meta({ id: 'ServiceType' });

export type AttributeValues = z.output<typeof attributeValuesSchema>;
export type ServiceAttribute = z.output<typeof serviceAttributeSchema>;
export type ServiceType = z.output<typeof serviceTypeSchema>;
