import { isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { CITY_STATUSES } from '../../clients/open311/response-schemas.js';
import { CLOSURE_REASONS } from '../../modules/reports/closure-reason.js';
import type { AttributeValues } from '../../modules/service-types/service-type-schemas.js';
import { TIMESTAMP_OPTIONS } from '../columns.js';
import { photos } from './photos.js';
import { users } from './users.js';

export const cityStatusEnum = pgEnum('city_status', CITY_STATUSES);

export const closureReasonEnum = pgEnum('closure_reason', CLOSURE_REASONS);

export const deliveryStateEnum = pgEnum('delivery_state', [
  'queued',
  'posting',
  'unconfirmed',
  'submitted',
  'failed',
]);

export const deliveryErrorCodeEnum = pgEnum('delivery_error_code', [
  'city_rejected',
  'city_access_refused',
  'delivery_unconfirmed',
]);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    photoId: uuid()
      .notNull()
      .references(() => photos.id),
    serviceCode: text().notNull(),
    serviceName: text().notNull(),
    description: text().notNull(),
    englishDescription: text(),
    aiDescription: text(),
    aiConfidence: doublePrecision(),
    attributes: jsonb().$type<AttributeValues>().notNull().default({}),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text(),
    neighborhood: text(),
    district: integer(),
    anonymous: boolean().notNull(),
    previousCityRequestId: text(),
    capturedAt: timestamp(TIMESTAMP_OPTIONS),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),

    deliveryState: deliveryStateEnum().notNull(),
    correlationId: text().notNull(),
    /** The only job that may claim the report or record a failed POST for it. */
    jobId: uuid(),
    /** The latest Submit or Retry. */
    queuedAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
    /**
     * When the job starts ('queued'), the claim expires ('posting') or the reconcile window ends
     * ('unconfirmed'). Null in the other states.
     */
    dueAt: timestamp(TIMESTAMP_OPTIONS),
    /** The backoff exponent: at least 1 after any delay, and 1 more for each unprocessed POST. */
    deferralCount: integer().notNull().default(0),
    unconfirmedAttemptCount: integer().notNull().default(0),
    errorCode: deliveryErrorCodeEnum(),
    errorMessage: text(),
    submittedAt: timestamp(TIMESTAMP_OPTIONS),

    cityRequestId: text(),
    cityToken: text(),
    cityStatus: cityStatusEnum().notNull().default('unknown'),
    statusNote: text(),
    closureReason: closureReasonEnum(),
    /** The `updated_datetime` of the latest city record applied. */
    cityUpdatedAt: timestamp(TIMESTAMP_OPTIONS),
    lastSyncedAt: timestamp(TIMESTAMP_OPTIONS),
    lastRefreshedAt: timestamp(TIMESTAMP_OPTIONS),
    lastTokenLookupAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [
    // Ascending, because Drizzle's descending index has NULLS LAST, which ORDER BY DESC cannot use.
    index('reports_history_index').on(table.userId, table.createdAt, table.id),
    index('reports_photo_id_index').on(table.photoId),
    index('reports_city_request_id_index').on(table.cityRequestId),
    index('reports_city_token_index').on(table.cityToken),
    index('reports_job_id_index').on(table.jobId).where(isNotNull(table.jobId)),
    index('reports_pending_index')
      .on(table.deliveryState, table.dueAt)
      .where(sql`${table.deliveryState} <> 'submitted'`),
  ],
);

export const statusEvents = pgTable(
  'status_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    reportId: uuid()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    cityStatus: cityStatusEnum().notNull(),
    statusNote: text(),
    closureReason: closureReasonEnum(),
    at: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [index('status_events_report_id_index').on(table.reportId)],
);

/** A POST that may have created a ticket: it is in flight, or its outcome is unknown. */
export const deliveryAttempts = pgTable(
  'delivery_attempts',
  {
    jobId: uuid().primaryKey(),
    reportId: uuid()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    /** Identifies the ticket by its description. */
    matchKey: text().notNull(),
    startedAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [
    index('delivery_attempts_report_id_index').on(table.reportId),
    index('delivery_attempts_match_key_index').on(table.matchKey),
  ],
);

/** The ids of deleted reports, so that a delayed POST cannot store one again. */
export const reportTombstones = pgTable('report_tombstones', { id: uuid().primaryKey() });

export type ReportRow = typeof reports.$inferSelect;
