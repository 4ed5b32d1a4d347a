import { expect } from '@playwright/test';

import { SEEDED_EMAIL, type AppDriver } from './app-driver';

/** The position that the preview's location adapter reports. */
export const DEVICE_POSITION = { lat: 37.7604, lng: -122.4216 };
export const DEVICE_ADDRESS_PATTERN = /^Near 7\d\d Valencia St$/;

/** Returns the new user's email address. */
export async function startAsNewUser(app: AppDriver, device: Record<string, string> = {}) {
  await app.openApp(device);
  return app.signIn();
}

export async function openSeededHistory(app: AppDriver) {
  await app.openApp();
  await app.signIn(SEEDED_EMAIL);
  await app.openTab('MyReports');
}

export async function startAsGuest(app: AppDriver) {
  await app.openApp();
  await app.pressButton(app.t('welcome.continueAsGuest'));
}

export async function signOut(app: AppDriver) {
  const name = app.t('settings.signOut');
  await app.openTab('Settings');
  await app.pressButton(name);
  await app.page.getByRole('alertdialog').getByRole('button', { name }).click();
}

export function getDescriptionField(app: AppDriver) {
  return app.getField(app.t('common.description'));
}

/** A card's label is its category, its address and time, and its status. */
export function getReportCards(app: AppDriver, status = '.+') {
  return app.getButton(new RegExp(`^.+, .+\\d:\\d\\d.*, ${status}$`));
}

export function getTicketPosition({ fields }) {
  return { lat: Number(fields.lat), lng: Number(fields.long) };
}

/** Opens the dropdown or settings row named `label`, and selects `option`. */
export async function selectOption(app: AppDriver, label: string, option: string) {
  const radio = app.page.getByRole('radio', { name: option, exact: true });
  await app.pressButton(new RegExp(`^${label}.*:`));
  await radio.click();
  await expect(radio).toBeHidden();
}

export async function waitForAnalysis(app: AppDriver) {
  await app.waitForText(app.t('review.confidence.high'));
}

export async function createDraft(app: AppDriver, sceneIndex = 0) {
  await app.takePhoto(sceneIndex);
  await waitForAnalysis(app);
}

export async function submitDraft(app: AppDriver) {
  await app.pressButton(app.t('review.submit'));
}

export async function submitNewReport(app: AppDriver) {
  await createDraft(app);
  await submitDraft(app);
}

export async function queueReportOffline(app: AppDriver) {
  await createDraft(app);
  await app.setOffline(true);
  await submitDraft(app);
  await app.waitForText(app.t('status.waiting_for_connection'));
}

/** Once Report Detail shows the tracking number, nothing will send that report again. */
export async function waitForTrackingNumber(app: AppDriver) {
  await app.waitForText(app.t('detail.trackingNumber'));
}

/** Terminates the app before the network returns, and starts it again on the same storage. */
export async function restartApp(app: AppDriver, device: Record<string, string> = {}) {
  await app.page.goto('about:blank');
  await app.setOffline(false);
  await app.openApp(device);
}

export async function saveReporterDetails(app: AppDriver, details: Record<string, string>) {
  await app.openTab('Settings');
  for (const [field, value] of Object.entries(details)) {
    const label = app.t(`settings.${field}.label`);
    await app.pressButton(new RegExp(`^${label}:`));
    await app.getField(label).fill(value);
    await app.pressButton(app.t('common.save'));
  }
}
