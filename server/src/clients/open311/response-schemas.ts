import { z } from 'zod';
import {
  booleanSchema,
  coordinateSchema,
  datetimeSchema,
  defaultToNull,
  identifierSchema,
  numberSchema,
  omitInvalidElements,
  textSchema,
  unwrapSingleElement,
} from './field-schemas.js';

export const CITY_STATUSES = ['open', 'closed', 'unknown'] as const;

export const ATTRIBUTE_DATATYPES = [
  'string',
  'text',
  'number',
  'datetime',
  'singlevaluelist',
  'multivaluelist',
] as const;

const serviceSchema = z
  .object({
    service_code: identifierSchema,
    service_name: textSchema,
    group: defaultToNull(textSchema),
    keywords: defaultToNull(textSchema),
    metadata: defaultToNull(booleanSchema),
  })
  .transform((service) => ({
    code: service.service_code,
    name: service.service_name,
    group: service.group ?? '',
    keywords: service.keywords?.split(/\s*,\s*/).filter(Boolean) ?? [],
    hasAttributes: service.metadata ?? true,
  }));

const attributeSchema = z
  .object({
    code: identifierSchema,
    description: defaultToNull(textSchema),
    datatype: defaultToNull(z.enum(ATTRIBUTE_DATATYPES)),
    datatype_description: defaultToNull(textSchema),
    required: defaultToNull(booleanSchema),
    variable: defaultToNull(booleanSchema),
    order: defaultToNull(numberSchema),
    values: defaultToNull(omitInvalidElements(z.object({ key: textSchema, name: textSchema }))),
  })
  .transform((attribute) => ({
    code: attribute.code,
    description: attribute.description ?? attribute.code,
    datatype: attribute.datatype ?? 'string',
    datatypeDescription: attribute.datatype_description,
    required: attribute.required ?? false,
    variable: attribute.variable ?? true,
    order: attribute.order ?? 0,
    values: attribute.values ?? [],
  }));

const cityRequestSchema = z
  .object({
    service_request_id: defaultToNull(identifierSchema),
    token: defaultToNull(identifierSchema),
    status: defaultToNull(z.string().trim().toLowerCase().pipe(z.enum(CITY_STATUSES))),
    status_notes: defaultToNull(textSchema),
    service_code: defaultToNull(identifierSchema),
    service_name: defaultToNull(textSchema),
    description: defaultToNull(textSchema),
    requested_datetime: defaultToNull(datetimeSchema),
    updated_datetime: defaultToNull(datetimeSchema),
    address: defaultToNull(textSchema),
    lat: defaultToNull(coordinateSchema),
    long: defaultToNull(coordinateSchema),
  })
  .transform((record) => ({
    id: record.service_request_id,
    token: record.token,
    status: record.status ?? 'unknown',
    statusNote: record.status_notes,
    serviceCode: record.service_code,
    serviceName: record.service_name,
    description: record.description ?? '',
    requestedAt: record.requested_datetime,
    updatedAt: record.updated_datetime ?? record.requested_datetime,
    address: record.address,
    lat: record.lat,
    lng: record.long,
  }));

export const serviceListSchema = omitInvalidElements(serviceSchema);

export const serviceDefinitionSchema = unwrapSingleElement(
  z
    .object({ attributes: defaultToNull(omitInvalidElements(attributeSchema)) })
    .transform(({ attributes }) => (attributes ?? []).sort((a, b) => a.order - b.order)),
);

/** An element that is not an object becomes an empty record, so that a full page stays full. */
export const cityRequestListSchema = z.array(
  cityRequestSchema.catch(() => cityRequestSchema.parse({})),
);

/** Also reads the answers to a POST and a token lookup, which are records with two fields. */
export const singleCityRequestSchema = unwrapSingleElement(cityRequestSchema);

const errorSchema = z.object({ code: textSchema, description: textSchema });

export const errorListSchema = z.union([
  z.array(errorSchema).min(1),
  errorSchema.transform((error) => [error]),
]);

export type CityService = z.output<typeof serviceSchema>;
export type CityAttribute = z.output<typeof attributeSchema>;
export type CityRequest = z.output<typeof cityRequestSchema>;
