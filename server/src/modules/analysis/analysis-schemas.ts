import { z } from 'zod';
import { attributeValuesSchema } from '../service-types/service-type-schemas.js';

export const analysisSchema = z
  .object({
    outcome: z.enum(['drafted', 'no_problem', 'failed']),
    serviceCode: z.string().nullable(),
    description: z.string().describe('In the requested language; empty unless drafted'),
    englishDescription: z.string().nullable().describe('Null when description is English'),
    confidence: z.number().min(0).max(1).nullable(),
    attributes: attributeValuesSchema,
    isEmergency: z.boolean().describe('Can be true with any outcome'),
    hasPeople: z.boolean(),
  })
  .meta({ id: 'Analysis' });

export type Analysis = z.output<typeof analysisSchema>;

export const FAILED_ANALYSIS: Analysis = {
  outcome: 'failed',
  serviceCode: null,
  description: '',
  englishDescription: null,
  confidence: null,
  attributes: {},
  isEmergency: false,
  hasPeople: false,
};
