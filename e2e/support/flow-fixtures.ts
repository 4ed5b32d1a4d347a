import type { Page } from '@playwright/test';

import type { AppDriver } from './app-driver';
import type { Backend } from './backend';
import { test as base, expect } from './fixtures';

/** Tests share a fake city, so a page's own tickets are those with a photo that it submitted. */
function observeCity(page: Page, backend: Backend) {
  const submissions = [];
  page.on('request', (request) => {
    const isSubmission = request.method() === 'POST' && request.url().endsWith('/requests');
    if (isSubmission) submissions.push(request.postDataJSON());
  });

  /** Returns the tickets, oldest first. */
  async function getTickets() {
    const photoUrls = submissions.map(({ photoUrl }) => photoUrl);
    const tickets = await backend.getTickets();
    return tickets.filter(({ fields }) => photoUrls.includes(fields.media_url)).reverse();
  }

  async function waitForTickets(expectedCount: number) {
    await expect.poll(getTickets).toHaveLength(expectedCount);
    return getTickets();
  }

  return { submissions, getTickets, waitForTickets };
}

/** Runs in the page. Cancels each navigation, so that no other host or app is ever reached. */
function interceptExternalUrls() {
  window.open = (url) => window.recordOpenedUrl(url);
  window.navigation.addEventListener('navigate', (event) => {
    if (event.destination.url.startsWith(window.origin)) return;
    event.preventDefault();
    window.recordOpenedUrl(event.destination.url);
  });
}

interface FlowFixtures {
  t: AppDriver['t'];
  city: ReturnType<typeof observeCity>;
  /** The URLs that the app has passed to the browser, the dialer or the mail app. */
  openedUrls: string[];
}

export const test = base.extend<FlowFixtures>({
  // Chromium encodes a JPEG only while the page is idle, so animations delay every photo.
  contextOptions: { reducedMotion: 'reduce' },
  t: ({ app }, provide) => provide(app.t),
  city: ({ page, backend }, provide) => provide(observeCity(page, backend)),
  openedUrls: [
    async ({ page }, provide) => {
      const openedUrls: string[] = [];
      await page.exposeFunction('recordOpenedUrl', (url: string) => openedUrls.push(url));
      await page.addInitScript(interceptExternalUrls);
      await provide(openedUrls);
    },
    { auto: true },
  ],
});

export { expect };
