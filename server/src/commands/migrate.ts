import { configSchema, parseEnvironment } from '../config.js';
import { migrateDatabase } from '../db/migrate.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const config = parseEnvironment(configSchema.pick({ DATABASE_URL: true }), process.env);
  await migrateDatabase(config.DATABASE_URL);
  console.log('The database schema is up to date.');
});
