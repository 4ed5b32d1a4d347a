import { subDays } from 'date-fns/subDays';
import { and, between, eq, inArray, lt, or, sql } from 'drizzle-orm';
import type { CityRequest } from '../../../clients/open311/response-schemas.js';
import type { Queryable } from '../../../db/database.js';
import { openCityRequests } from '../../../db/schema/city.js';
import { serviceTypes } from '../../../db/schema/service-types.js';
import type { Coordinates } from '../../geocoding/coordinates.js';

const RETENTION_DAYS = 30;

export type OpenCityRequest = typeof openCityRequests.$inferSelect;

/** Stores the open records that have a location, and removes the stored copies of the others. */
export async function storeOpenCityRequests(db: Queryable, records: CityRequest[]): Promise<void> {
  const ids = records.flatMap(({ id }) => id ?? []);
  const rows = records.flatMap((record) => {
    const { id, status, serviceCode, address, lat, lng, requestedAt } = record;
    const serviceName = record.serviceName ?? serviceCode;
    if (status !== 'open' || !id || !serviceName || !lat || !lng || !requestedAt) return [];
    return { cityRequestId: id, serviceCode, serviceName, address, lat, lng, requestedAt };
  });

  await db.transaction(async (transaction) => {
    await transaction.delete(openCityRequests).where(inArray(openCityRequests.cityRequestId, ids));
    if (rows.length > 0) {
      await transaction.insert(openCityRequests).values(rows).onConflictDoNothing();
    }
  });
}

export async function deleteExpiredCityRequests(db: Queryable): Promise<void> {
  const isExpired = lt(openCityRequests.seenAt, subDays(new Date(), RETENTION_DAYS));
  await db.delete(openCityRequests).where(isExpired);
}

/** Matches the category by code or by name, because the city reroutes requests to other codes. */
export async function listOpenCityRequests(
  db: Queryable,
  serviceCode: string,
  { southwest, northeast }: { southwest: Coordinates; northeast: Coordinates },
): Promise<OpenCityRequest[]> {
  const serviceName = db
    .select({ name: sql`lower(${serviceTypes.name})` })
    .from(serviceTypes)
    .where(eq(serviceTypes.code, serviceCode));
  return db
    .select()
    .from(openCityRequests)
    .where(
      and(
        between(openCityRequests.lat, southwest.lat, northeast.lat),
        between(openCityRequests.lng, southwest.lng, northeast.lng),
        or(
          eq(openCityRequests.serviceCode, serviceCode),
          eq(sql`lower(${openCityRequests.serviceName})`, serviceName),
        ),
      ),
    );
}
