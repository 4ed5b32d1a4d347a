import { expect, test } from '../support/flow-fixtures';
import {
  createDraft,
  DEVICE_POSITION,
  getTicketPosition,
  startAsNewUser,
  submitDraft,
  waitForAnalysis,
} from '../support/flow-steps';
import { createLibraryPhoto } from '../support/scenes';

async function dragPinEast(app) {
  const pin = app.page.getByRole('img', { name: app.t('location.pin') });
  await pin.hover();
  const { x, y, width, height } = await pin.boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2 + 120, y + height / 2, { steps: 4 });
  await app.page.mouse.up();
}

async function submitAndGetPosition(app, city) {
  await submitDraft(app);
  const [ticket] = await city.waitForTickets(1);
  return getTicketPosition(ticket);
}

test('the city gets the position that the pin was dragged to', async ({ app, city }) => {
  await startAsNewUser(app);
  await createDraft(app);

  await dragPinEast(app);

  const { lat, lng } = await submitAndGetPosition(app, city);
  expect(lat).toBeCloseTo(DEVICE_POSITION.lat, 4);
  expect(lng).toBeGreaterThan(DEVICE_POSITION.lng + 0.001);
});

test('an inaccurate fix shows a warning until the pin is moved', async ({ app }) => {
  const warning = app.getText(/^This location may be off by \d+ ft/);
  await startAsNewUser(app, { location: 'inaccurate' });
  await createDraft(app);
  await expect(warning).toBeVisible();

  await dragPinEast(app);

  await expect(warning).toBeHidden();
});

test('the city gets the position of a searched intersection', async ({ app, page, city, t }) => {
  await startAsNewUser(app, { location: 'denied' });
  await createDraft(app);
  await app.pressButton(t('location.placePin'));

  await page.getByRole('searchbox').fill('16th & valencia');
  await app.pressButton(/16th St/);
  await app.pressButton(t('location.useLocation'));

  expect(await submitAndGetPosition(app, city)).toEqual({
    lat: expect.closeTo(37.76492, 4),
    lng: expect.closeTo(-122.42195, 4),
  });
});

test("a library photo's GPS position takes precedence over the device's", async ({ app, city }) => {
  await startAsNewUser(app);

  await app.choosePhotos(await createLibraryPhoto('mattress', { hasGps: true }));

  expect(await submitAndGetPosition(app, city)).toEqual({
    lat: expect.closeTo(37.7599, 5),
    lng: expect.closeTo(-122.4148, 5),
  });
});

test("a library photo without GPS uses the device's position once confirmed", async ({
  app,
  city,
  t,
}) => {
  await startAsNewUser(app);
  await app.choosePhotos(await createLibraryPhoto('mattress'));
  await waitForAnalysis(app);
  await app.waitForText(t('location.confirmPrompt'));
  await expect(app.getButton(t('review.submit'))).toBeDisabled();

  await app.pressButton(t('location.confirm'));

  expect(await submitAndGetPosition(app, city)).toEqual(DEVICE_POSITION);
});
