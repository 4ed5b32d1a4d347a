import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { users, type User } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { HttpError } from '../../http/http-error.js';
import { deleteSignInRecords } from '../auth/sign-in-service.js';
import { deleteUserPhotos } from '../photos/photo-deletion.js';
import { deleteUserReports } from '../reports/deletion-service.js';
import type { AccountUpdate } from './account-schemas.js';
import { lockUser } from './user-lock.js';

export async function updateAccount(
  db: Queryable,
  user: User,
  update: AccountUpdate,
): Promise<User> {
  if (Object.keys(update).length === 0) return user;

  const [updatedUser] = await db.update(users).set(update).where(eq(users.id, user.id)).returning();
  if (!updatedUser) throw new HttpError(401, 'unauthorized', 'The account was deleted');
  return updatedUser;
}

export async function deleteAccount(dependencies: Dependencies, user: User): Promise<void> {
  const { db, deliveryQueue, photoStorage, rateLimiter } = dependencies;
  await db.transaction(async (transaction) => {
    await lockUser(transaction, user.id, 'update');
    await deleteUserReports({ db: transaction, deliveryQueue }, user.id);
    await deleteUserPhotos({ db: transaction, photoStorage }, user.id);
    await transaction.delete(users).where(eq(users.id, user.id));
  });
  await rateLimiter.deleteCounters(user.id);
  await deleteSignInRecords(dependencies, user.email);
}
