import { defineConfig } from '@playwright/test';
import which from 'which';

import { PREVIEW_PORT } from './e2e/support/ports';

// The headless shell is preferred because it opens a page with far less work.
const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium-headless-shell', 'chromium']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
if (!executablePath) {
  throw new Error(
    '"chromium" is not on PATH. Install it, or set CHROMIUM_PATH to Chromium or Chrome.',
  );
}

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: ['--disable-background-networking'] },
  },
  webServer: {
    command: `expo export --platform web dev && sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    port: PREVIEW_PORT,
    timeout: 600_000,
  },
  projects: ['flows', 'accessibility', 'external', 'screenshots', 'bench'].map((name) => ({
    name,
    testDir: `e2e/${name}`,
  })),
});
