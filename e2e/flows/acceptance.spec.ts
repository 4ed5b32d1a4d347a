import { expect, test } from '../support/flow-fixtures';
import {
  createDraft,
  DEVICE_ADDRESS_PATTERN,
  DEVICE_POSITION,
  getReportCards,
  getTicketPosition,
  saveReporterDetails,
  selectOption,
  startAsNewUser,
  submitNewReport,
} from '../support/flow-steps';

// No sync runs during these tests, so only a refresh can read a status from the city.
test.use({ serverEnvironment: { OPEN311_SYNC_INTERVAL_MS: '3600000' } });

test('1. My Reports shows the empty state on a fresh install', async ({ app }) => {
  await startAsNewUser(app);

  await app.openTab('MyReports');

  await expect(app.getText('No reports yet — take a photo to start.')).toBeVisible();
});

test('2. a photo of graffiti fills the category, description and pin', async ({ app, page }) => {
  await startAsNewUser(app);

  await app.pressButton('Take photo');
  await app.pressButton('Capture photo');

  await expect(app.getButton('Category: Graffiti')).toBeVisible();
  await expect(app.getField('Description')).toHaveValue(/^.{10,}$/);
  await expect(page.getByRole('img', { name: 'Report location' })).toBeVisible();
  await expect(app.getText(DEVICE_ADDRESS_PATTERN)).toBeVisible();
});

test('3. a submitted report shows its 311 token and heads My Reports', async ({ app, city }) => {
  await startAsNewUser(app);
  await submitNewReport(app);
  await city.waitForTickets(1);
  await app.pressButton('Back');
  await createDraft(app);

  await app.pressButton('Submit');

  const [, ticket] = await city.waitForTickets(2);
  expect(getTicketPosition(ticket)).toEqual(DEVICE_POSITION);
  await expect(app.getText(ticket.token)).toBeVisible();
  await app.pressButton('Back');
  await app.openTab('MyReports');
  await expect(getReportCards(app, 'Submitted')).toHaveText([/^Street cleaning/, /^Graffiti/]);
});

test('4. an analysis timeout leaves both fields for the user to fill', async ({ app, backend }) => {
  await backend.setFaults({ model: 'delay_30s' });
  await startAsNewUser(app);

  await app.takePhoto();
  await expect(app.getText('Analyzing…')).toBeVisible();
  await expect(app.getText('Analyzing…')).toBeHidden({ timeout: 29_000 });

  await expect(app.getButton('Category: Choose a category')).toBeVisible();
  await expect(app.getField('Description')).toBeEmpty();
  await expect(app.getButton('Submit')).toBeDisabled();
  await selectOption(app, 'Category', 'Illegal postings');
  await expect(app.getButton('Submit')).toBeDisabled();
  await app.getField('Description').fill('Posters cover the shutter.');
  await expect(app.getButton('Submit')).toBeEnabled();
});

test('5. with location denied, Submit is disabled until a pin is placed', async ({ app, page }) => {
  await startAsNewUser(app, { location: 'denied' });
  await createDraft(app);
  await expect(app.getText(/Place the pin where the problem is\.$/)).toBeVisible();
  await expect(app.getButton('Submit')).toBeDisabled();

  await app.pressButton('Place the pin');
  await page.getByRole('img', { name: 'Street map' }).click();
  await app.pressButton('Use this location');

  await expect(app.getButton('Submit')).toBeEnabled();
});

test('6. a pin in Oakland shows the outside-city error and sends nothing', async ({
  app,
  city,
}) => {
  await startAsNewUser(app, { location: 'outside' });
  await createDraft(app);

  await app.getButton('Submit').click({ force: true });

  await expect(app.getText('This location is outside San Francisco.')).toBeVisible();
  await app.pressButton('Save draft and close');
  await expect(getReportCards(app, 'Draft')).toBeVisible();
  expect(city.submissions).toEqual([]);
});

test('7. a report submitted offline is sent exactly once on reconnection', async ({
  app,
  city,
}) => {
  await startAsNewUser(app);
  await createDraft(app);
  await app.setOffline(true);
  await app.pressButton('Submit');
  await expect(app.getText('Waiting for connection')).toBeVisible();

  await app.setOffline(false);

  await app.waitForText('Submitted');
  expect(await city.getTickets()).toHaveLength(1);
});

test("8. a refused report shows the city's message, and Retry files it", async ({
  app,
  backend,
  city,
}) => {
  await backend.setFaults({ city: 'reject_400' });
  await startAsNewUser(app);
  await submitNewReport(app);
  await expect(app.getText('Failed')).toBeVisible();
  await expect(app.getText(/This request type is not available at this location\./)).toBeVisible();

  await backend.setFaults({ city: null });
  await app.pressButton('Retry');

  await app.waitForText('Submitted');
  expect(await city.getTickets()).toHaveLength(1);
});

test('9. a refresh shows Closed and adds a status event', async ({ app, backend, city }) => {
  await backend.setFaults({ city: 'immediate_id' });
  await startAsNewUser(app);
  await submitNewReport(app);
  const [ticket] = await city.waitForTickets(1);
  await app.waitForText(ticket.id);
  await backend.closeTicket(ticket.token, 'other');
  await app.pressButton('Back');
  await app.openTab('MyReports');
  await expect(getReportCards(app, 'Submitted')).toBeVisible();

  await app.pressButton(/^Checked with 311/);

  await getReportCards(app, 'Closed').click();
  await expect(app.getText('Status history')).toBeVisible();
  await expect(app.getText('311 says: “See work order 4471.”')).toBeVisible();
});

test('10. Delete from app removes the report and leaves the 311 ticket', async ({ app, city }) => {
  await startAsNewUser(app);
  await submitNewReport(app);
  await app.waitForText('Submitted');

  await app.pressButton('Delete from app');
  await app.pressButton('Delete');

  await expect(app.getText('Deleted from the app. The 311 ticket remains.')).toBeVisible();
  await app.openTab('MyReports');
  await expect(app.getText('No reports yet — take a photo to start.')).toBeVisible();
  expect(await city.getTickets()).toMatchObject([{ status: 'open' }]);
});

test('11. a guest finds Public Works and opens the dialer', async ({ app, page, openedUrls }) => {
  const phoneLinks = page.getByRole('link', { name: /^Call / });
  await app.openApp();
  await app.pressButton('Continue as guest');

  await page.getByRole('searchbox').fill('Public Works');
  await expect(phoneLinks.first()).toHaveAccessibleName('Call Public Works at 628-271-2000');
  await phoneLinks.first().click();

  await expect(app.getText('Public Works Urban Forestry')).toBeVisible();
  await expect.poll(() => openedUrls).toEqual(['tel:6282712000']);
});

test('12. an anonymous request has no name, email or phone', async ({ app, page, city }) => {
  await startAsNewUser(app);
  await saveReporterDetails(app, { displayName: 'Sam Rivera', phone: '415 555 0142' });
  await app.openTab('Home');
  await createDraft(app);
  await expect(page.getByRole('switch', { name: 'Submit anonymously' })).toBeChecked();

  await app.pressButton('Submit');

  const [{ fields }] = await city.waitForTickets(1);
  expect(Object.keys(fields).sort()).toEqual([
    'attribute[input.graffiti.Request_type]',
    'description',
    'lat',
    'long',
    'media_url',
    'service_code',
  ]);
  expect(JSON.stringify(fields)).not.toMatch(/Rivera|example\.org|5550142/);
});
