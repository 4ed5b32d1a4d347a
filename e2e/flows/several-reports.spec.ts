import { expect, test } from '../support/flow-fixtures';
import {
  getDescriptionField,
  getReportCards,
  startAsNewUser,
  submitDraft,
  submitNewReport,
} from '../support/flow-steps';
import { createLibraryPhoto } from '../support/scenes';

/** Returns a function that reads the number of pointer presses since this call. */
async function startTapCounter(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

async function takeSeveralPhotos(app, photoCount) {
  await app.pressButton(app.t('common.takePhoto'));
  await app.page.getByRole('radio', { name: app.t('camera.modes.several') }).click();
  for (let count = 1; count <= photoCount; count++) {
    await app.pressButton(app.t('camera.shutter'));
    await app.waitForText(app.t('camera.draftsSaved', { count }));
  }
}

async function submitDrafts(app, total) {
  for (let number = 1; number <= total; number++) {
    await app.waitForText(app.t('review.progress', { number, total }));
    await submitDraft(app);
  }
}

test.beforeEach(({ app }) => startAsNewUser(app));

test('one report takes 3 taps from Home', async ({ app, page, city }) => {
  const getTapCount = await startTapCounter(page);

  await submitNewReport(app);

  await city.waitForTickets(1);
  expect(await getTapCount()).toBe(3);
});

test('five reports take at most 13 taps from Home', async ({ app, page, city, t }) => {
  const getTapCount = await startTapCounter(page);

  await takeSeveralPhotos(app, 5);
  await app.pressButton(t('camera.review', { count: 5 }));
  await submitDrafts(app, 5);

  const tickets = await city.waitForTickets(5);
  expect(new Set(tickets.map(({ fields }) => fields.service_code)).size).toBe(5);
  expect(await getTapCount()).toBeLessThanOrEqual(13);
});

test('each of several library photos becomes its own ticket', async ({ app, city }) => {
  const photos = ['broken-bench', 'mattress'].map((scene) =>
    createLibraryPhoto(scene, { hasGps: true }),
  );

  await app.choosePhotos(await Promise.all(photos));
  await submitDrafts(app, 2);

  const tickets = await city.waitForTickets(2);
  expect(tickets.map(({ serviceName }) => serviceName).sort()).toEqual([
    'Damaged public property',
    'Street cleaning',
  ]);
});

test('a double tap on Submit does not submit the next draft unseen', async ({ app, city, t }) => {
  await takeSeveralPhotos(app, 2);
  await app.pressButton(t('common.close'));
  await expect(getReportCards(app)).toHaveText([/^Street cleaning/, /^Graffiti/]);
  await app.pressButton(t('home.resume'));

  await app.getButton(t('review.submit')).dblclick();

  await city.waitForTickets(1);
  await expect(getDescriptionField(app)).toHaveValue(/mattress/);
  await expect(app.getButton(t('review.submit'))).toBeEnabled();
  expect(city.submissions).toHaveLength(1);
});
