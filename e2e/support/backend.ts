import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect } from '@playwright/test';
import { create } from 'axios';

import { getWorkerPorts, PREVIEW_PORT } from './ports';

function createConsoleClient(consolePort: number) {
  const client = create({ baseURL: `http://127.0.0.1:${consolePort}/api`, proxy: false });
  return {
    getMessages: async () => (await client.get('/messages')).data.items,
    getTickets: async () => (await client.get('/tickets')).data.items,
    closeTicket: (token: string, reason: string) =>
      client.post(`/tickets/${token}/close`, { reason }),
    setFaults: (faults: { city?: string | null; model?: string | null }) =>
      client.put('/faults', faults),
  };
}

/** Starts the server's dev entry, with its fake city, model and inbox, on an empty database. */
export async function startBackend(workerIndex: number, environment: Record<string, string>) {
  const { apiPort, consolePort } = getWorkerPorts(workerIndex);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'fogline-e2e-'));
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      PORT: String(apiPort),
      CONSOLE_PORT: String(consolePort),
      PREVIEW_PORT: String(PREVIEW_PORT),
      DEV_DATABASE_NAME: `fogline_e2e_${apiPort}`,
      DEV_RESET_DATABASE: '1',
      PHOTO_DIRECTORY: dataDirectory,
      CITY_DATA_DIRECTORY: dataDirectory,
      OPEN311_SYNC_INTERVAL_MS: '1000',
      VISION_URL: undefined,
      ...environment,
    },
  });
  const exit = once(server, 'exit');
  const consoleClient = createConsoleClient(consolePort);
  await expect(consoleClient.getMessages).toPass({ timeout: 60_000 });

  return {
    ...consoleClient,
    apiPort,
    async stop() {
      server.kill();
      await exit;
      await rm(dataDirectory, { recursive: true });
    },
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
