import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { createOpenApiDocument } from '../http/openapi.js';
import { routes } from '../routes.js';
import { runCommand } from './run-command.js';

const OUTPUT_FILE = new URL('../../openapi.json', import.meta.url);

await runCommand(async () => {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  const content = `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`;

  if (!values.check) {
    await writeFile(OUTPUT_FILE, content);
  } else if (content !== (await readFile(OUTPUT_FILE, 'utf8'))) {
    throw new Error('server/openapi.json is stale. Run `npm run generate`.');
  }
});
