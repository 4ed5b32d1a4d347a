import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { signInCodes } from '../../db/schema/auth.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/** Replaces any earlier code of the address. */
export async function saveCode(db: Queryable, emailHash: string, codeHash: string): Promise<void> {
  const expiresAt = new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000);
  const fields = { codeHash, attemptCount: 0, expiresAt };
  await db
    .insert(signInCodes)
    .values({ emailHash, ...fields })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: fields });
}

/**
 * Returns false when the address has no usable code. One statement checks and counts the attempt,
 * so concurrent guesses cannot exceed the limit.
 */
export async function recordAttempt(db: Queryable, emailHash: string): Promise<boolean> {
  const { rowCount } = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.emailHash, emailHash),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, new Date()),
      ),
    );
  return rowCount === 1;
}

/** Deletes the code if `codeHash` matches, and returns whether it did. */
export async function redeemCode(
  db: Queryable,
  emailHash: string,
  codeHash: string,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.codeHash, codeHash)));
  return rowCount === 1;
}

export async function deleteCode(db: Queryable, emailHash: string): Promise<void> {
  await db.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
}

export async function deleteExpiredCodes(db: Queryable): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, new Date()));
}
