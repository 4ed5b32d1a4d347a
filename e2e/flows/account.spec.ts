import { expect, test } from '../support/flow-fixtures';
import {
  createDraft,
  getDescriptionField,
  getReportCards,
  queueReportOffline,
  saveReporterDetails,
  signOut,
  startAsGuest,
  startAsNewUser,
  submitDraft,
  submitNewReport,
} from '../support/flow-steps';

/** Returns the email address of the report's owner. */
async function signOutWithQueuedReport(app) {
  const email = await startAsNewUser(app);
  await queueReportOffline(app);
  await app.pressButton(app.t('common.back'));
  await signOut(app);
  await app.setOffline(false);
  return email;
}

async function deleteAccount(app) {
  await app.openTab('Settings');
  await app.pressButton(app.t('settings.deleteAccount'));
  await app.pressButton(app.t('settings.deleteConfirm'));
  await app.waitForText(app.t('welcome.message'));
}

test('a guest who signs in at Submit returns to the draft, which is then analyzed', async ({
  app,
  city,
  t,
}) => {
  await startAsGuest(app);
  await app.openTab('Home');
  await app.takePhoto();
  await app.waitForText(t('review.notices.guest'));

  await app.pressButton(t('review.signInToSubmit'));
  await app.signIn();

  await expect(getDescriptionField(app)).toHaveValue(/spray-painted/);
  expect(city.submissions).toEqual([]);
  await submitDraft(app);
  await city.waitForTickets(1);
});

test('an identified report carries the name and phone from Settings', async ({
  app,
  page,
  city,
  t,
}) => {
  const email = await startAsNewUser(app);
  await app.openTab('Settings');
  await page.getByRole('switch', { name: t('common.submitAnonymously') }).click();
  await saveReporterDetails(app, { displayName: 'Sam Rivera', phone: '(415) 555-0142' });
  await app.openTab('Home');

  await submitNewReport(app);

  const [{ fields }] = await city.waitForTickets(1);
  expect(fields).toMatchObject({
    email,
    first_name: 'Sam',
    last_name: 'Rivera',
    phone: expect.stringContaining('4155550142'),
  });
});

test("the next user neither sees nor sends the previous user's queued report", async ({
  app,
  city,
  t,
}) => {
  await signOutWithQueuedReport(app);

  await app.signIn();

  await app.openTab('MyReports');
  await expect(app.getText(t('reports.empty.all'))).toBeVisible();
  expect(city.submissions).toEqual([]);
});

test('a queued report is sent when its owner signs in again', async ({ app, city }) => {
  const email = await signOutWithQueuedReport(app);

  await app.signIn(email);

  await city.waitForTickets(1);
  await expect(getReportCards(app)).toHaveCount(1);
});

test('account deletion removes reports and photos from the server', async ({
  app,
  city,
  request,
  t,
}) => {
  const email = await startAsNewUser(app);
  await submitNewReport(app);
  const [{ fields }] = await city.waitForTickets(1);
  await app.pressButton(t('common.back'));

  await deleteAccount(app);

  expect((await request.get(fields.media_url)).status()).toBe(404);
  await app.signIn(email);
  await app.openTab('MyReports');
  await expect(app.getText(t('reports.empty.all'))).toBeVisible();
});

test('account deletion removes drafts, photos and the session from the phone', async ({
  app,
  context,
  t,
}) => {
  const readStorage = async () => JSON.stringify(await context.storageState({ indexedDB: true }));
  await startAsNewUser(app);
  await createDraft(app);
  await app.pressButton(t('review.close'));
  expect(await readStorage()).toContain('spray-painted');

  await deleteAccount(app);

  await expect.poll(readStorage).not.toMatch(/spray-painted|\.jpg|@example\.org|fogline\.token/);
});
