import { execSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

const OPENAPI_PATH = 'server/openapi.json';
const SCHEMA_PATH = 'src/api/schema.d.ts';
const DATA_PATHS = [
  'src/data/contacts.json',
  'src/data/city-boundary.json',
  'src/data/input-limits.json',
];

function writeGeneratedFiles(): void {
  execSync('npm run generate --prefix server');
  // Without the flag, a request field that has a default becomes required.
  execSync(`openapi-typescript ${OPENAPI_PATH} -o ${SCHEMA_PATH} --default-non-nullable=false`);
  for (const dataPath of DATA_PATHS) {
    cpSync(`server/${dataPath}`, dataPath);
  }
}

function readOptionalFile(filePath: string): string | null {
  return existsSync(filePath) ? readFileSync(filePath, 'utf8') : null;
}

/** Reports each file that generation changes, and restores its previous content. */
function checkGeneratedFiles(): void {
  const snapshots = [OPENAPI_PATH, SCHEMA_PATH, ...DATA_PATHS].map((filePath) => ({
    filePath,
    content: readOptionalFile(filePath),
  }));

  writeGeneratedFiles();

  for (const { filePath, content } of snapshots) {
    if (readOptionalFile(filePath) === content) continue;
    if (content === null) rmSync(filePath);
    else writeFileSync(filePath, content);
    console.error(`${filePath} is stale. Run: npm run generate`);
    process.exitCode = 1;
  }
}

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
if (values.check) checkGeneratedFiles();
else writeGeneratedFiles();
