import { and, eq, lt, notExists, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { photos } from '../../db/schema/photos.js';
import { reports } from '../../db/schema/reports.js';
import type { PhotoDependencies } from './photo-service.js';

function buildUnreferencedCondition(db: Queryable): SQL {
  return notExists(
    db.select({ id: reports.id }).from(reports).where(eq(reports.photoId, photos.id)),
  );
}

/** Deletes the files before the commit, so that a failure leaves no file without its row. */
function deletePhotos(
  { db, photoStorage }: PhotoDependencies,
  conditions: [SQL, ...SQL[]],
): Promise<number> {
  return db.transaction(async (transaction) => {
    const rows = await transaction
      .delete(photos)
      .where(and(...conditions))
      .returning({ id: photos.id });
    for (const { id } of rows) await photoStorage.deletePhoto(id);
    return rows.length;
  });
}

/** Returns whether the photo was deleted. */
export async function deletePhotoIfUnreferenced(
  dependencies: PhotoDependencies,
  photoId: string,
): Promise<boolean> {
  const rowCount = await deletePhotos(dependencies, [
    eq(photos.id, photoId),
    buildUnreferencedCondition(dependencies.db),
  ]);
  return rowCount === 1;
}

/** Deletes the photos that no report references 24 hours after their upload. */
export async function deleteExpiredPhotos(dependencies: PhotoDependencies): Promise<void> {
  await deletePhotos(dependencies, [
    lt(photos.createdAt, sql`now() - interval '24 hours'`),
    buildUnreferencedCondition(dependencies.db),
  ]);
}

export async function deleteUserPhotos(
  dependencies: PhotoDependencies,
  userId: string,
): Promise<void> {
  await deletePhotos(dependencies, [eq(photos.userId, userId)]);
}
