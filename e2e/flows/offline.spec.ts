import { expect, test } from '../support/flow-fixtures';
import {
  createDraft,
  DEVICE_ADDRESS_PATTERN,
  getDescriptionField,
  getReportCards,
  openSeededHistory,
  restartApp,
  selectOption,
  startAsNewUser,
  submitDraft,
} from '../support/flow-steps';

/** The query cache is written with a delay, so a restart must wait for it. */
async function waitForCachedText(page, text) {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('fogline.queries') ?? ''))
    .toContain(text);
}

async function startOffline(app) {
  await startAsNewUser(app);
  await waitForCachedText(app.page, 'Illegal postings');
  await restartApp(app, { network: 'offline' });
}

test('an edited draft survives a restart', async ({ app, t }) => {
  await startAsNewUser(app);
  await createDraft(app);
  await getDescriptionField(app).fill('Fresh tags on the bakery shutter.');

  await restartApp(app);

  await app.pressButton(t('home.resume'));
  await expect(getDescriptionField(app)).toHaveValue('Fresh tags on the bakery shutter.');
  await expect(app.getButton(t('review.submit'))).toBeEnabled();
});

test('a report written and queued offline is filed with its photo after a restart', async ({
  app,
  city,
  t,
}) => {
  await startOffline(app);
  await app.takePhoto();
  await selectOption(app, t('review.category'), 'Illegal postings');
  await getDescriptionField(app).fill('Posters cover the shutter.');
  await submitDraft(app);
  await app.waitForText(t('status.waiting_for_connection'));

  await restartApp(app);

  expect(await city.waitForTickets(1)).toMatchObject([
    { serviceName: 'Illegal postings', photoUrl: expect.any(String) },
  ]);
});

test('the categories are readable after a restart offline', async ({ app, page, t }) => {
  await startOffline(app);

  await app.takePhoto();
  await app.pressButton(`${t('review.category')}: ${t('review.chooseCategory')}`);

  await expect(page.getByRole('radio', { name: 'Graffiti' })).toBeVisible();
});

test('the history is readable after a restart offline', async ({ app, page, t }) => {
  await openSeededHistory(app);
  await waitForCachedText(page, 'A crew completed the work.');
  await page.route(`*://*:${app.backend.apiPort}/**`, (route) => route.abort());

  await restartApp(app, { network: 'offline' });

  await app.openTab('MyReports');
  await getReportCards(app, t('status.closed_resolved')).click();
  await expect(app.getText(/A crew completed the work\./)).toBeVisible();
});

test('a draft made offline is analyzed and geocoded on reconnection', async ({ app, t }) => {
  await startAsNewUser(app);
  await app.setOffline(true);
  await app.choosePhotos('dev/scenes/mattress.jpg');
  await app.waitForText(t('review.notices.offline'));

  await app.setOffline(false);

  await expect(getDescriptionField(app)).toHaveValue(/mattress/);
  await expect(app.getText(DEVICE_ADDRESS_PATTERN)).toBeVisible();
});
