import { PALETTES } from '@/theme/tokens';

import { expect, test } from '../support/flow-fixtures';
import {
  createDraft,
  getDescriptionField,
  restartApp,
  selectOption,
  startAsGuest,
  startAsNewUser,
  submitDraft,
} from '../support/flow-steps';

function getTextColor(page) {
  return page
    .getByRole('heading')
    .first()
    .evaluate((heading) => getComputedStyle(heading).getPropertyValue('--text'));
}

test("the appearance in Settings overrides the device's, also after a restart", async ({
  app,
  page,
  t,
}) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await startAsGuest(app);
  await app.openTab('Settings');
  expect(await getTextColor(page)).toBe(PALETTES.light.text);

  await selectOption(app, t('settings.appearance'), t('settings.appearances.dark'));

  expect(await getTextColor(page)).toBe(PALETTES.dark.text);
  await restartApp(app);
  expect(await getTextColor(page)).toBe(PALETTES.dark.text);
});

test("the language in Settings overrides the device's, also after a restart", async ({
  app,
  page,
  t,
}) => {
  const spanishTab = page.getByRole('tab', { name: 'Contactos' });
  await startAsGuest(app);
  await app.openTab('Settings');

  await selectOption(app, t('settings.language'), 'Español');

  await expect(spanishTab).toBeVisible();
  await restartApp(app);
  await expect(spanishTab).toBeVisible();
});

for (const [locale, expectedText] of [
  ['es', 'pintadas con aerosol'],
  ['zh-Hant', '噴漆字樣'],
  ['fil', 'letrang ini-spray'],
]) {
  test.describe(`on a device set to ${locale}`, () => {
    test.use({ locale });

    test('the city gets an unedited draft in that language and in English', async ({
      app,
      city,
      t,
    }) => {
      await startAsNewUser(app);
      await createDraft(app);
      await app.waitForText(t('review.sentInEnglishToo'));

      await submitDraft(app);

      const [{ fields }] = await city.waitForTickets(1);
      expect(fields.description).toContain(expectedText);
      expect(fields.description).toContain('spray-painted letters');
    });
  });
}

test.describe('after the user edits a Spanish draft', () => {
  test.use({ locale: 'es' });

  test("the city gets only the user's text", async ({ app, city, t }) => {
    await startAsNewUser(app);
    await createDraft(app);
    await getDescriptionField(app).fill('Hay grafiti nuevo en la panadería.');
    await expect(app.getText(t('review.sentInEnglishToo'))).toBeHidden();

    await submitDraft(app);

    const [{ fields }] = await city.waitForTickets(1);
    expect(fields.description).toMatch(/^Hay grafiti nuevo en la panadería\.\s+\([^)]+\)$/);
  });
});
