import { isNull, lte, ne, or } from 'drizzle-orm';
import { definePreparedQuery, type Queryable } from '../../db/database.js';
import { cityState } from '../../db/schema/city.js';

type CityState = typeof cityState.$inferSelect;

/** Creates the row at the first start, which thereby becomes the initial sync cursor. */
export async function initializeCityState(db: Queryable): Promise<void> {
  await db.insert(cityState).values({}).onConflictDoNothing();
}

const getCityStateQuery = definePreparedQuery((db) =>
  db.select().from(cityState).prepare('get_city_state'),
);

export async function getCityState(db: Queryable): Promise<CityState> {
  const [state] = await getCityStateQuery(db).execute();
  if (!state) throw new Error('city_state has no row; initializeCityState has not run');
  return state;
}

export async function updateCityState(db: Queryable, fields: Partial<CityState>): Promise<void> {
  await db.update(cityState).set(fields);
}

/** Returns true to one caller in each `intervalMs`, across all server instances. */
export async function claimSync(db: Queryable, intervalMs: number): Promise<boolean> {
  const dueBefore = new Date(Date.now() - intervalMs);
  const { rowCount } = await db
    .update(cityState)
    .set({ syncClaimedAt: new Date() })
    .where(or(isNull(cityState.syncClaimedAt), lte(cityState.syncClaimedAt, dueBefore)));
  return rowCount === 1;
}

export async function setAccessRefused(db: Queryable, isAccessRefused: boolean): Promise<void> {
  await db
    .update(cityState)
    .set({ isAccessRefused })
    .where(ne(cityState.isAccessRefused, isAccessRefused));
}
