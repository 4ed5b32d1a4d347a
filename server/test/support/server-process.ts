import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createStreetGrid } from '../../dev/street-grid.js';
import { writeStreetIndex } from '../../src/modules/geocoding/street-index.js';
import type { TestEnvironment } from './test-environment.js';
import { waitUntil } from './wait-until.js';

const SERVER_DIRECTORY = new URL('../..', import.meta.url);

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Avoids the ephemeral range, where another socket could take the port before the child does. */
async function findFreePort() {
  const port = randomInt(20_000, 30_000);
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch {
    return findFreePort();
  }
  await once(probe.close(), 'close');
  return port;
}

/** Runs the production entry in a child process. */
export async function startServerProcess(
  environment: TestEnvironment,
  variables: NodeJS.ProcessEnv = {},
) {
  const cityDataDirectory = await mkdtemp(path.join(tmpdir(), 'fogline-city-data-'));
  await writeStreetIndex(cityDataDirectory, createStreetGrid());
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;

  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...environment.variables,
      PORT: String(port),
      PUBLIC_URL: url,
      CITY_DATA_DIRECTORY: cityDataDirectory,
      ...variables,
    },
  });
  const closed = once(child, 'close');
  const logLines: string[] = [];
  createInterface(child.stdout).on('line', (line) => logLines.push(line));

  /** Returns the exit code, which is null if the signal ended the process. */
  async function stop(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    await closed;
    await rm(cityDataDirectory, { recursive: true, force: true });
    return child.exitCode;
  }

  try {
    await waitUntil(() => {
      if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
      return logLines.some((line) => line.includes('Server started'));
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, logLines, stop };
}
