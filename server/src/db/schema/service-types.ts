import { integer, jsonb, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import type { ServiceAttribute } from '../../modules/service-types/service-type-schemas.js';
import { TIMESTAMP_OPTIONS } from '../columns.js';

export const serviceTypes = pgTable('service_types', {
  code: text().primaryKey(),
  name: text().notNull(),
  group: text().notNull(),
  keywords: text().array().notNull(),
  attributes: jsonb().$type<ServiceAttribute[]>().notNull(),
  /** The index in the city's service list. */
  listIndex: integer().notNull(),
  cachedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
});
