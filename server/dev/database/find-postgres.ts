import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { describeError } from '../../src/commands/run-command.js';

const CONNECTION_TIMEOUT_MS = 5000;
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const START_COMMAND =
  process.platform === 'darwin'
    ? 'brew services start postgresql@15'
    : 'sudo service postgresql start';
const SET_URL_COMMAND = 'export DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/postgres';

interface Diagnosis {
  cause: string;
  fix: string;
}

export async function runQuery<Row extends pg.QueryResultRow>(
  url: string,
  query: string,
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query<Row>(query)).rows;
  } finally {
    await client.end();
  }
}

/** `DATABASE_URL` if set; otherwise the defaults of Debian, Homebrew and Docker, in that order. */
function getCandidateUrls(): string[] {
  if (process.env.DATABASE_URL) return [process.env.DATABASE_URL];

  const userUrl = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/postgres`;
  const hasSocket = existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  return [
    ...(hasSocket ? [`${userUrl}?host=${DEBIAN_SOCKET_DIRECTORY}`] : []),
    userUrl,
    'postgres://postgres:postgres@localhost:5432/postgres',
  ];
}

function getConnectionFix(cause: string): string {
  if (process.env.DATABASE_URL) return 'start that server, or correct or unset DATABASE_URL';
  if (/ECONNREFUSED|ENOENT/.test(cause)) return START_COMMAND;
  if (/role ".*" does not exist/.test(cause)) {
    return `sudo -u postgres createuser --createdb ${userInfo().username}`;
  }
  return SET_URL_COMMAND;
}

/** Returns null when the role of `url` can connect and create databases. */
async function diagnoseUrl(url: string): Promise<Diagnosis | null> {
  try {
    const [restrictedRole] = await runQuery<{ name: string }>(
      url,
      `select quote_ident(rolname) as name from pg_roles
       where rolname = current_user and not (rolcreatedb or rolsuper)`,
    );
    if (!restrictedRole) return null;
    return {
      cause: `role ${restrictedRole.name} may not create databases`,
      fix: `sudo -u postgres psql -c 'ALTER ROLE ${restrictedRole.name} CREATEDB'`,
    };
  } catch (error) {
    const cause = describeError(error);
    return { cause, fix: getConnectionFix(cause) };
  }
}

/** Returns a URL through which databases can be created, or throws with the cause and its fix. */
export async function findPostgresUrl(): Promise<string> {
  const messages: string[] = [];
  for (const url of getCandidateUrls()) {
    const diagnosis = await diagnoseUrl(url);
    if (!diagnosis) return url;
    messages.push(`Cannot use PostgreSQL: ${diagnosis.cause}\nFix: ${diagnosis.fix}`);
  }
  throw new Error(messages[0]);
}
