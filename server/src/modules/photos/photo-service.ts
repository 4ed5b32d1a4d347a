import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { photos, type Photo } from '../../db/schema/photos.js';
import type { Dependencies } from '../../dependencies.js';
import { HttpError } from '../../http/http-error.js';
import { uuidSchema } from '../../http/schemas.js';
import { encodePhoto } from './encode-photo.js';

type PhotoDependencies = Pick<Dependencies, 'db' | 'photoStorage'>;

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
  // The insert locks the user's row until the commit, so an account deletion sees these files.
  await db.transaction(async (transaction) => {
    await transaction.insert(photos).values({ id, userId });
    await photoStorage.writePhoto(id, files);
  });
  return id;
}

/**
 * Resolves `photoUrl` to a photo of this user by the id in its path; the URL is never fetched.
 * In a transaction, the row lock prevents the photo's deletion until the commit.
 */
export async function getOwnPhoto(db: Queryable, userId: string, photoUrl: string): Promise<Photo> {
  const { data: photoId } = uuidSchema.safeParse(/\/photos\/([^/]+)$/.exec(photoUrl)?.[1]);
  if (photoId) {
    const [photo] = await db
      .select()
      .from(photos)
      .where(and(eq(photos.id, photoId), eq(photos.userId, userId)))
      .for('key share');
    if (photo) return photo;
  }
  throw new HttpError(422, 'photo_not_found', 'photoUrl does not name a stored photo of this user');
}

/** Lets anyone with the URL read the photo, as the city must. */
export async function publishPhoto(db: Queryable, photoId: string): Promise<void> {
  await db.update(photos).set({ isPublic: true }).where(eq(photos.id, photoId));
}

export async function deletePhotoIfUnreferenced(
  { db, photoStorage }: PhotoDependencies,
  photoId: string,
): Promise<void> {
  await db.delete(photos).where(eq(photos.id, photoId));
  await photoStorage.deletePhoto(photoId);
}
