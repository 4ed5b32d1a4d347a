import { expect, test } from '../support/flow-fixtures';
import { createDraft, selectOption, startAsNewUser } from '../support/flow-steps';
import { createLibraryPhoto, SCENE_INDEXES } from '../support/scenes';

test.beforeEach(({ app }) => startAsNewUser(app));

test("another resident's nearby request links to its ticket and does not block Submit", async ({
  app,
  page,
  openedUrls,
  t,
}) => {
  await createDraft(app, SCENE_INDEXES.pothole);

  await page.getByRole('link', { name: /^Reported 2 days ago 110 ft away/ }).click();

  await expect.poll(() => openedUrls).toEqual(['https://mobile311.sfgov.org/tickets/100002874415']);
  await expect(app.getButton(t('review.submit'))).toBeEnabled();
});

test('nearby requests follow the selected category', async ({ app, t }) => {
  await createDraft(app, SCENE_INDEXES.pothole);
  await app.waitForText(t('nearby.title'));

  await selectOption(app, t('review.category'), 'Park requests');

  await expect(app.getText(t('nearby.title'))).toBeHidden();
});

test('a possible emergency offers to call 911 without scrolling', async ({
  app,
  backend,
  openedUrls,
  t,
}) => {
  await backend.setFaults({ model: 'emergency' });
  await createDraft(app);
  await expect(app.getText(t('review.emergencyTitle'))).toBeInViewport();

  await app.pressButton(t('common.call911'));

  await expect.poll(() => openedUrls).toEqual(['tel:911']);
});

test('an old library photo shows the date that it was taken', async ({ app }) => {
  const photo = await createLibraryPhoto('mattress', { capturedAt: '2024:10:31 23:30:00' });

  await app.choosePhotos(photo);

  await expect(app.getText(/^This photo was taken on Oct(ober)? 31, 2024\./)).toBeVisible();
});
