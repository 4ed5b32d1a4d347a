import { expect, test } from '../support/flow-fixtures';
import { createDraft, getReportCards, openSeededHistory } from '../support/flow-steps';

// The list is virtualized, so the viewport must hold every report of a filter.
test.use({ viewport: { width: 390, height: 1200 } });

test.beforeEach(({ app }) => openSeededHistory(app));

for (const [filter, expectedCount, statusPattern] of [
  ['Not sent', 3, '(Failed|Waiting for 311)'],
  ['Open', 4, '(Open|Submitted)'],
  ['Closed', 6, 'Closed.*'],
]) {
  test(`the ${filter} filter lists the ${expectedCount} reports that it counts`, async ({
    app,
    page,
  }) => {
    await page.getByRole('radio', { name: `${filter} ${expectedCount}` }).click();

    await expect(getReportCards(app)).toHaveCount(expectedCount);
    await expect(getReportCards(app, statusPattern)).toHaveCount(expectedCount);
  });
}

test('the counts include a draft that is only on the phone', async ({ app, page, t }) => {
  await app.openTab('Home');

  await createDraft(app);
  await app.pressButton(t('review.close'));

  await app.openTab('MyReports');
  await expect(page.getByRole('radio')).toHaveText(['All 14', 'Not sent 4', 'Open 4', 'Closed 6']);
});

test('Home shows the three newest reports with their statuses', async ({ app }) => {
  await app.openTab('Home');

  await expect(getReportCards(app)).toHaveText([
    /^Graffiti.*Open$/,
    /^Street cleaning.*Closed · Resolved$/,
    /^Tree maintenance.*Open$/,
  ]);
});

test('the map shows a pin for each report of the filter', async ({ app, page, t }) => {
  await app.pressButton(t('reports.showMap'));
  await expect(app.getButton(/^Near /)).toHaveCount(13);

  await page.getByRole('radio', { name: t('reports.filters.closed') }).click();

  await expect(app.getButton(/^Near /)).toHaveCount(6);
});

test('a pin on the map leads to its report', async ({ app, t }) => {
  const status = t('status.closed_no_action');
  await app.pressButton(t('reports.showMap'));

  await app.pressButton(new RegExp(`^Near .+${status}$`));
  await getReportCards(app, status).click();

  await expect(app.getText(t('detail.closure.no_action'))).toBeVisible();
});
