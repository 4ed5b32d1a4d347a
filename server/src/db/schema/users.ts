import { boolean, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { TIMESTAMP_OPTIONS } from '../columns.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text(),
  phone: text(),
  anonymousDefault: boolean().notNull().default(true),
  createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
});

export type User = typeof users.$inferSelect;
