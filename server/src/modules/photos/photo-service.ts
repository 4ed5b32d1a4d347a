import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Queryable } from '../../db/database.js';
import { photos, type Photo } from '../../db/schema/photos.js';
import { HttpError } from '../../http/http-error.js';
import { uuidSchema } from '../../http/schemas.js';
import { lockUser } from '../account/user-lock.js';
import { encodePhoto } from './encode-photo.js';
import type { PhotoStorage } from './photo-storage.js';

export interface PhotoDependencies {
  db: Queryable;
  photoStorage: PhotoStorage;
}

const getPhotoQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(photos)
    .where(eq(photos.id, sql.placeholder('photoId')))
    .prepare('find_photo'),
);

export function getPhotoUrl(publicUrl: string, photoId: string): string {
  return `${publicUrl}/photos/${photoId}`;
}

/** Stores an uploaded JPEG and returns its id. */
export async function storePhoto(
  { db, photoStorage }: PhotoDependencies,
  userId: string,
  upload: Buffer,
): Promise<string> {
  const id = randomUUID();
  const files = await encodePhoto(upload);
  try {
    await db.transaction(async (transaction) => {
      await lockUser(transaction, userId, 'key share');
      await transaction.insert(photos).values({ id, userId });
      await photoStorage.writePhoto(id, files);
    });
  } catch (error) {
    // No cleanup would find a file that has no row.
    await photoStorage.deletePhoto(id);
    throw error;
  }
  return id;
}

/**
 * Resolves `photoUrl` to a photo of this user by the id in its path; the URL is never fetched.
 * In a transaction, the row lock prevents the photo's deletion until the commit.
 */
export async function getOwnPhoto(
  { db, photoStorage }: PhotoDependencies,
  userId: string,
  photoUrl: string,
): Promise<Photo> {
  const { data: photoId } = uuidSchema.safeParse(/\/photos\/([^/]+)$/.exec(photoUrl)?.[1]);
  if (photoId) {
    await lockUser(db, userId, 'key share');
    const [photo] = await db
      .select()
      .from(photos)
      .where(and(eq(photos.id, photoId), eq(photos.userId, userId)))
      .for('key share');
    // An interrupted deletion leaves a row without its files.
    if (photo && (await photoStorage.hasPhoto(photo.id))) return photo;
  }
  throw new HttpError(422, 'photo_not_found', 'photoUrl does not name a stored photo of this user');
}

/** Lets anyone with the URL read the photo, as the city must. */
export async function publishPhoto(db: Queryable, photoId: string): Promise<void> {
  await db.update(photos).set({ isPublic: true }).where(eq(photos.id, photoId));
}

export async function findPhoto(db: Queryable, photoId: string): Promise<Photo | undefined> {
  const [photo] = await getPhotoQuery(db).execute({ photoId });
  return photo;
}
