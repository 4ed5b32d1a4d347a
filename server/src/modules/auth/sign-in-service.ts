import { createHmac, randomInt } from 'node:crypto';
import type { Config } from '../../config.js';
import inputLimits from '../../data/input-limits.json' with { type: 'json' };
import type { Queryable } from '../../db/database.js';
import { users, type User } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { HttpError } from '../../http/http-error.js';
import type { Language } from '../../http/schemas.js';
import { createSession } from './session-service.js';
import { deleteCode, recordAttempt, redeemCode, saveCode } from './sign-in-code-repository.js';
import { renderSignInEmail } from './sign-in-email.js';

const { signInCodeLength } = inputLimits;

/** Keyed, because a plain hash of a code, an e-mail address or an IP address can be enumerated. */
function computeHmac(config: Config, value: string): string {
  return createHmac('sha256', config.AUTH_SECRET).update(value).digest('hex');
}

function hashCode(config: Config, email: string, code: string): string {
  return computeHmac(config, `${email}:${code}`);
}

async function findOrCreateUser(db: Queryable, email: string): Promise<User> {
  const [user] = await db
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  if (!user) throw new Error('The upsert into users returned no row');
  return user;
}

export async function sendSignInCode(
  { config, db, mailer, rateLimiter }: Dependencies,
  { email, language, clientKey }: { email: string; language: Language; clientKey: string },
): Promise<void> {
  const emailHash = computeHmac(config, email);
  await rateLimiter.consume('codesPerIp', computeHmac(config, clientKey));
  await rateLimiter.consume('codesPerEmail', emailHash);

  const code = String(randomInt(10 ** signInCodeLength)).padStart(signInCodeLength, '0');
  await saveCode(db, emailHash, hashCode(config, email, code));
  try {
    await mailer.sendEmail(email, renderSignInEmail(code, language));
  } catch (cause) {
    throw new HttpError(503, 'service_unavailable', 'The SMTP server did not accept the e-mail', {
      cause,
    });
  }
}

export async function verifySignInCode(
  { config, db }: Dependencies,
  { email, code }: { email: string; code: string },
): Promise<{ token: string; user: User }> {
  const emailHash = computeHmac(config, email);
  if (!(await recordAttempt(db, emailHash))) {
    throw new HttpError(401, 'code_expired', 'code has expired, was used or has no attempts left');
  }
  return db.transaction(async (transaction) => {
    if (!(await redeemCode(transaction, emailHash, hashCode(config, email, code)))) {
      throw new HttpError(401, 'code_incorrect', 'code does not match the latest code sent');
    }
    const user = await findOrCreateUser(transaction, email);
    return { token: await createSession(transaction, user.id), user };
  });
}

/** Deletes the rows that are keyed by the address and so do not cascade from the user. */
export async function deleteSignInRecords(
  { config, db, rateLimiter }: Dependencies,
  email: string,
): Promise<void> {
  const emailHash = computeHmac(config, email);
  await deleteCode(db, emailHash);
  await rateLimiter.deleteCounters(emailHash);
}
