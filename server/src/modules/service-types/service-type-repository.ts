import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { serviceTypes } from '../../db/schema/service-types.js';
import type { ServiceType } from './service-type-schemas.js';

export async function listServiceTypes(db: Queryable): Promise<ServiceType[]> {
  return db.select().from(serviceTypes).orderBy(serviceTypes.listIndex);
}

export async function findServiceType(
  db: Queryable,
  code: string,
): Promise<ServiceType | undefined> {
  const [serviceType] = await db.select().from(serviceTypes).where(eq(serviceTypes.code, code));
  return serviceType;
}

export async function replaceServiceTypes(db: Queryable, items: ServiceType[]): Promise<void> {
  await db.transaction(async (transaction) => {
    await transaction.delete(serviceTypes);
    await transaction
      .insert(serviceTypes)
      .values(items.map((serviceType, listIndex) => ({ ...serviceType, listIndex })))
      .onConflictDoNothing();
  });
}
