import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';
import { TIMESTAMP_OPTIONS } from '../columns.js';

/** One row: the state of the connection to the city, which all server instances share. */
export const cityState = pgTable(
  'city_state',
  {
    id: integer().primaryKey().default(1),
    /** City updates before this time have been applied. */
    syncCursor: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
    syncClaimedAt: timestamp(TIMESTAMP_OPTIONS),
    syncCompletedAt: timestamp(TIMESTAMP_OPTIONS),
    servicesRefreshedAt: timestamp(TIMESTAMP_OPTIONS),
    isAccessRefused: boolean().notNull().default(false),
  },
  (table) => [check('city_state_single_row', sql`${table.id} = 1`)],
);

/** Open requests from the city's list, whoever filed them. */
export const openCityRequests = pgTable(
  'open_city_requests',
  {
    cityRequestId: text().primaryKey(),
    serviceCode: text(),
    serviceName: text().notNull(),
    address: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    requestedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    seenAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [
    index('open_city_requests_location_index').on(table.lat, table.lng),
    index('open_city_requests_seen_at_index').on(table.seenAt),
  ],
);
