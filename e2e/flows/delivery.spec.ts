import { expect, test } from '../support/flow-fixtures';
import {
  createDraft,
  DEVICE_POSITION,
  getDescriptionField,
  restartApp,
  getReportCards,
  startAsNewUser,
  submitDraft,
  submitNewReport,
  waitForTrackingNumber,
} from '../support/flow-steps';

/** Lets the server store the next submission, then passes its route to `handleStored`. */
async function interceptNextSubmission(app, handleStored) {
  let isIntercepted = false;
  await app.interceptApi('/requests', async (route) => {
    if (isIntercepted || route.request().method() !== 'POST') return route.continue();
    isIntercepted = true;
    await expect(await route.fetch()).toBeOK();
    await handleStored(route);
  });
}

test.beforeEach(({ app }) => startAsNewUser(app));

test('a double tap on Submit files one ticket', async ({ app, page, city, t }) => {
  await createDraft(app);

  await app.getButton(t('review.submit')).dblclick();

  await waitForTrackingNumber(app);
  await expect(page.getByRole('alertdialog')).toBeHidden();
  expect(await city.getTickets()).toHaveLength(1);
});

test('a response lost between the server and the app leaves one ticket', async ({ app, city }) => {
  await interceptNextSubmission(app, (route) => route.abort('connectionreset'));

  await submitNewReport(app);

  await waitForTrackingNumber(app);
  expect(city.submissions).toHaveLength(2);
  expect(await city.getTickets()).toHaveLength(1);
});

test('terminating the app before the response leaves one ticket', async ({ app, city, t }) => {
  await interceptNextSubmission(app, () => {});
  await submitNewReport(app);
  await city.waitForTickets(1);

  await restartApp(app);

  await expect(getReportCards(app)).toContainText([t('status.open')]);
  expect(city.submissions).toHaveLength(2);
  expect(await city.getTickets()).toHaveLength(1);
});

test('a city that accepts and then drops the connection gets one ticket', async ({
  app,
  backend,
  city,
}) => {
  await backend.setFaults({ city: 'accept_then_drop' });

  await submitNewReport(app);

  await waitForTrackingNumber(app);
  const tickets = await city.getTickets();
  expect(tickets).toHaveLength(1);
  await expect(app.getText(tickets[0].id)).toBeVisible();
});

test('a refused report is filed with its photo after Edit', async ({ app, backend, city, t }) => {
  await backend.setFaults({ city: 'reject_400' });
  await submitNewReport(app);
  await app.pressButton(t('detail.edit'));
  await backend.setFaults({ city: null });

  await getDescriptionField(app).fill('Fresh tags on the bakery shutter.');
  await submitDraft(app);

  await waitForTrackingNumber(app);
  expect(await city.getTickets()).toMatchObject([
    {
      fields: { description: expect.stringContaining('Fresh tags on the bakery shutter.') },
      photoUrl: expect.any(String),
    },
  ]);
});

test('a refused API key offers the official form, prefilled', async ({
  app,
  backend,
  openedUrls,
  t,
}) => {
  await backend.setFaults({ city: 'refuse_key_403' });
  await submitNewReport(app);

  await app.pressButton(t('detail.openOfficialForm'));

  await expect.poll(() => openedUrls).toHaveLength(1);
  const { origin, pathname, searchParams } = new URL(openedUrls[0]);
  expect(origin + pathname).toBe('https://mobile311.sfgov.org/tickets/new');
  expect(Object.fromEntries(searchParams)).toMatchObject({
    'submission[ticket_type_code]': 'input:Graffiti',
    'submission[details][spot:description]': expect.stringContaining('spray-painted'),
    'submission[details][spot:location][latitude]': String(DEVICE_POSITION.lat),
    'submission[details][spot:location][longitude]': String(DEVICE_POSITION.lng),
  });
});
