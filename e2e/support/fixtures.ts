import { test as base, expect } from '@playwright/test';

import { AppDriver } from './app-driver';
import { startBackend, type Backend } from './backend';

interface WorkerFixtures {
  serverEnvironment: Record<string, string>;
  backend: Backend;
}

export const test = base.extend<{ app: AppDriver }, WorkerFixtures>({
  serverEnvironment: [{}, { scope: 'worker', option: true }],
  backend: [
    async ({ serverEnvironment }, provide, { parallelIndex }) => {
      const backend = await startBackend(parallelIndex, serverEnvironment);
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
  app: async ({ page, backend, locale }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await backend.setFaults({ city: null, model: null });

    await provide(new AppDriver(page, backend, locale));

    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
