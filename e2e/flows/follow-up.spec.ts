import { expect, test } from '../support/flow-fixtures';
import {
  getReportCards,
  getTicketPosition,
  openSeededHistory,
  startAsNewUser,
  submitDraft,
  waitForTrackingNumber,
} from '../support/flow-steps';
import { createLibraryPhoto } from '../support/scenes';

/** Files a mattress away from the device's position, and returns its ticket from Report Detail. */
async function fileReport(app, city) {
  await app.backend.setFaults({ city: 'immediate_id' });
  await startAsNewUser(app);
  await app.choosePhotos(await createLibraryPhoto('mattress', { hasGps: true }));
  await submitDraft(app);
  await waitForTrackingNumber(app);
  const [ticket] = await city.getTickets();
  return ticket;
}

async function closeAndOpenReport(app, ticket, reason) {
  await app.backend.closeTicket(ticket.token, reason);
  await app.pressButton(app.t('common.back'));
  await app.openTab('MyReports');
  await app.pressButton(/^Checked with 311/);
  await getReportCards(app, app.t(`status.closed_${reason}`)).click();
}

test("a closed report shows the reason with the city's own words", async ({ app, city, t }) => {
  const ticket = await fileReport(app, city);

  await closeAndOpenReport(app, ticket, 'transferred');

  await expect(app.getText(t('detail.closure.transferred'))).toBeVisible();
  await expect(app.getText(/Case Transferred\. Sent to the responsible department/)).toBeVisible();
});

test('Report it again keeps the position and category, and cites the earlier number', async ({
  app,
  city,
  t,
}) => {
  const closedTicket = await fileReport(app, city);
  await closeAndOpenReport(app, closedTicket, 'not_found');

  await app.pressButton(t('detail.reportAgain'));
  await app.pressButton(t('camera.shutter'));
  await app.waitForText(t('review.previousReport', { number: closedTicket.id }));
  await submitDraft(app);

  const [, ticket] = await city.waitForTickets(2);
  expect(ticket.fields.description).toContain(closedTicket.id);
  expect(ticket.serviceName).toBe('Street cleaning');
  expect(getTicketPosition(ticket)).toEqual(getTicketPosition(closedTicket));
});

test('the tracking number can be copied', async ({ app, page, context, city, t }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const ticket = await fileReport(app, city);

  await app.pressButton(t('detail.copy'));

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(ticket.id);
});

test("the official site opens at the report's ticket", async ({
  app,
  page,
  city,
  openedUrls,
  t,
}) => {
  const ticket = await fileReport(app, city);

  await page.getByRole('link', { name: t('detail.openOfficialSite') }).click();

  await expect.poll(() => openedUrls).toEqual([`https://mobile311.sfgov.org/tickets/${ticket.id}`]);
});

test("an overdue report offers an email to its district's supervisor", async ({
  app,
  page,
  openedUrls,
  t,
}) => {
  await openSeededHistory(app);
  await page.getByRole('radio', { name: t('reports.filters.open') }).click();
  await getReportCards(app, t('status.open')).filter({ hasText: 'Pothole' }).click();
  const trackingNumber = await app.getText(/^\d{12}$/).textContent();

  await app.pressButton(t('detail.emailSupervisor'));

  await expect.poll(() => openedUrls).toHaveLength(1);
  const { protocol, pathname, searchParams } = new URL(openedUrls[0]);
  expect(protocol + pathname).toBe('mailto:FielderStaff@sfgov.org');
  expect(searchParams.get('subject')).toBe(`311 request ${trackingNumber} is still open`);
  expect(searchParams.get('body')).toContain('A pothole about three feet wide');
});
