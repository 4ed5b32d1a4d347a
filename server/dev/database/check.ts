import { runCommand } from '../../src/commands/run-command.js';
import { findPostgresUrl } from './find-postgres.js';

await runCommand(async () => {
  await findPostgresUrl();
});
