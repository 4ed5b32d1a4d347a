import { z } from 'zod';
import { IDENTIFIER_MAX_LENGTH } from '../../clients/open311/field-schemas.js';
import inputLimits from '../../data/input-limits.json' with { type: 'json' };
import {
  cityStatusEnum,
  closureReasonEnum,
  deliveryErrorCodeEnum,
} from '../../db/schema/reports.js';
import { dateTimeSchema, latitudeSchema, longitudeSchema, uuidSchema } from '../../http/schemas.js';
import { createSingleLineSchema, createTextSchema } from '../../http/text-schemas.js';
import { attributeValuesSchema } from '../service-types/service-type-schemas.js';

const { descriptionMinLength, descriptionMaxLength } = inputLimits;

/** A service code or token of the city's. */
export const cityIdentifierSchema = createTextSchema({
  minLength: 1,
  maxLength: IDENTIFIER_MAX_LENGTH,
});

const modelTextSchema = createTextSchema({ maxLength: descriptionMaxLength });

// A camera's wrong clock must not fail a report, because the user cannot edit this field.
const captureTimeSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => (/^(19|20)/.test(text) ? new Date(text) : null));

export const reportSubmissionSchema = z
  .object({
    id: uuidSchema.meta({ description: "The draft's id, which is also the idempotency id." }),
    photoUrl: z.string(),
    serviceCode: cityIdentifierSchema,
    description: createTextSchema({
      minLength: descriptionMinLength,
      maxLength: descriptionMaxLength,
    }),
    attributes: attributeValuesSchema,
    lat: latitudeSchema,
    lng: longitudeSchema,
    anonymous: z.boolean(),
    aiDescription: modelTextSchema.nullish(),
    aiConfidence: z.number().min(0).max(1).nullish(),
    englishDescription: modelTextSchema
      .nullish()
      .meta({ description: 'Sent to the city only while description equals aiDescription.' }),
    previousCityRequestId: createSingleLineSchema({ maxLength: IDENTIFIER_MAX_LENGTH }).nullish(),
    capturedAt: captureTimeSchema.nullish(),
  })
  .meta({ id: 'ReportSubmission' });

const storedIdSchema = z.string().meta({ format: 'uuid' });
const storedTimeSchema = z.string().meta({ format: 'date-time' });

const cityStatusFields = {
  cityStatus: z.enum(cityStatusEnum.enumValues).meta({ id: 'CityStatus' }),
  statusNote: z.string().nullable(),
  closureReason: z.enum(closureReasonEnum.enumValues).meta({ id: 'ClosureReason' }).nullable(),
};

const statusEventSchema = z
  .object({
    id: storedIdSchema,
    reportId: storedIdSchema,
    ...cityStatusFields,
    at: storedTimeSchema,
  })
  .meta({ id: 'StatusEvent' });

export const reportSchema = z
  .object({
    id: storedIdSchema,
    userId: storedIdSchema,
    status: z.enum(['submitting', 'submitted', 'failed']),
    pendingReason: z.enum(['city_unavailable', 'unconfirmed']).nullable(),
    ...cityStatusFields,
    serviceCode: z.string(),
    serviceName: z.string(),
    description: z.string(),
    englishDescription: z.string().nullable(),
    aiDescription: z.string().nullable(),
    aiConfidence: z.number().nullable(),
    attributes: attributeValuesSchema,
    lat: z.number(),
    lng: z.number(),
    address: z.string().nullable(),
    neighborhood: z.string().nullable(),
    district: z.int().nullable(),
    photoId: storedIdSchema,
    photoUrl: z.string(),
    cityRequestId: z.string().nullable(),
    cityToken: z.string().nullable(),
    previousCityRequestId: z.string().nullable(),
    anonymous: z.boolean(),
    errorCode: z.enum(deliveryErrorCodeEnum.enumValues).nullable(),
    errorMessage: z.string().nullable().meta({ description: "The city's words." }),
    capturedAt: storedTimeSchema.nullable(),
    createdAt: storedTimeSchema,
    submittedAt: storedTimeSchema.nullable(),
    lastSyncedAt: storedTimeSchema.nullable(),
    statusEvents: z.array(statusEventSchema).meta({ description: 'Oldest first.' }),
  })
  .meta({ id: 'Report' });

export const reportFilterSchema = z
  .enum(['all', 'not_sent', 'open', 'closed'])
  .meta({ id: 'ReportFilter' });

export const reportPageSchema = z
  .object({ items: z.array(reportSchema), nextCursor: z.string().optional() })
  .meta({ id: 'ReportPage' });

export const reportSummarySchema = z
  .object({
    counts: z.object({ all: z.int(), not_sent: z.int(), open: z.int(), closed: z.int() }),
    lastCheckedAt: dateTimeSchema.nullable(),
  })
  .meta({ id: 'ReportSummary' });

export type ReportSubmission = z.output<typeof reportSubmissionSchema>;
export type StatusEvent = z.output<typeof statusEventSchema>;
export type Report = z.output<typeof reportSchema>;
export type ReportFilter = z.output<typeof reportFilterSchema>;
export type ReportPage = z.output<typeof reportPageSchema>;
export type ReportSummary = z.output<typeof reportSummarySchema>;
