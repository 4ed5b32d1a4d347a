import type { Database } from '../../src/db/database.js';

/** Returns every row of every table, the job queue's included, as one line of text each. */
export async function dumpDatabase({ $client: pool }: Database) {
  const { rows: tables } = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const lines = [];
  for (const { name } of tables) {
    const { rows } = await pool.query(`select record::text from ${name} record`);
    lines.push(...rows.map(({ record }) => `${name} ${record}`));
  }
  return lines.join('\n');
}
