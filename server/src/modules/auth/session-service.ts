import { hash, randomBytes } from 'node:crypto';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { definePreparedQuery, type Queryable } from '../../db/database.js';
import { sessions } from '../../db/schema/auth.js';
import { users, type User } from '../../db/schema/users.js';
import { HttpError } from '../../http/http-error.js';

const TOKEN_BYTES = 32;
const IDLE_CUTOFF = sql`now() - interval '90 days'`;
// Writing `lastUsedAt` on every request would turn each read into a write.
const LAST_USED_UPDATE_INTERVAL_MS = 3_600_000;

const getSessionQuery = definePreparedQuery((db) =>
  db
    .select({ user: users, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.lastUsedAt, IDLE_CUTOFF),
      ),
    )
    .prepare('find_session'),
);

function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Returns the new session's bearer token, of which only the hash is stored. */
export async function createSession(db: Queryable, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db.insert(sessions).values({ tokenHash: hashToken(token), userId });
  return token;
}

export async function authenticateToken(db: Queryable, token: string): Promise<User> {
  const tokenHash = hashToken(token);
  const [session] = await getSessionQuery(db).execute({ tokenHash });
  if (!session) {
    throw new HttpError(401, 'unauthorized', 'The bearer token is missing, expired or revoked', {
      headers: { 'WWW-Authenticate': 'Bearer' },
    });
  }
  if (Date.now() - session.lastUsedAt.getTime() > LAST_USED_UPDATE_INTERVAL_MS) {
    await db
      .update(sessions)
      .set({ lastUsedAt: new Date() })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return session.user;
}

export async function revokeSession(db: Queryable, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}

export async function deleteIdleSessions(db: Queryable): Promise<void> {
  await db.delete(sessions).where(lte(sessions.lastUsedAt, IDLE_CUTOFF));
}
