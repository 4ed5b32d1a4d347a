import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { users } from '../../db/schema/users.js';
import { HttpError } from '../../http/http-error.js';

/**
 * Orders an account deletion ('update') and the transactions that add to the account ('key share'),
 * so that the deletion misses nothing. Take it before any other row lock, or the two can deadlock.
 */
export async function lockUser(
  transaction: Queryable,
  userId: string,
  strength: 'update' | 'key share',
): Promise<void> {
  const rows = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for(strength);
  if (rows.length === 0) throw new HttpError(401, 'unauthorized', 'The account was deleted');
}
