import { randomUUID } from 'node:crypto';

import { expect, type Page, type Route } from '@playwright/test';
import { createInstance } from 'i18next';

import { RESOURCES } from '@/i18n/locales';

import type { Backend } from './backend';

/** The dev entry's test login, with a report in every status. Tests only read its history. */
export const SEEDED_EMAIL = 'pat@example.org';

/** Operates the app as a user does, by role and label, in any of its languages. */
export class AppDriver {
  readonly page: Page;
  readonly backend: Backend;
  readonly t;

  constructor(page: Page, backend: Backend, language: string) {
    const i18n = createInstance();
    i18n.init({ resources: RESOURCES, lng: language, initAsync: false });
    this.page = page;
    this.backend = backend;
    this.t = i18n.t;
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Screens below the current one stay in the page, hidden from the accessibility tree. */
  getText(text: string | RegExp) {
    const exposedElements = this.page.locator(':not([aria-hidden="true"] *):visible');
    return this.page.getByText(text, { exact: true }).and(exposedElements);
  }

  async waitForText(text: string | RegExp) {
    await expect(this.getText(text).first()).toBeVisible();
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  /** `device` holds the dev entry's query parameters, such as `{ camera: 'denied' }`. */
  async openApp(device: Record<string, string> = {}, path = '/') {
    const query = new URLSearchParams({ ...device, apiPort: String(this.backend.apiPort) });
    await this.page.goto(`${path}?${query}`);
  }

  async openTab(tab: 'Home' | 'MyReports' | 'Contacts' | 'Settings') {
    await this.page.getByRole('tab', { name: this.t(`tabs.${tab}`), exact: true }).click();
  }

  async submitEmail(email: string) {
    await this.getField(this.t('welcome.email')).fill(email);
    await this.pressButton(this.t('welcome.sendCode'));
  }

  async readCode(email: string): Promise<string> {
    await expect(this.getField(this.t('code.label'))).toBeVisible();
    const messages = await this.backend.getMessages();
    return messages.find(({ to }) => to === email).code;
  }

  /** Signs in from Welcome, as a new user unless `email` is given. */
  async signIn(email = `resident-${randomUUID().slice(0, 8)}@example.org`) {
    await this.submitEmail(email);
    const codeField = this.getField(this.t('code.label'));
    await codeField.fill(await this.readCode(email));
    await expect(codeField).toBeHidden();
    return email;
  }

  /** The first photo shows graffiti; `sceneIndex` selects a later sample scene. */
  async takePhoto(sceneIndex = 0) {
    await this.pressButton(this.t('common.takePhoto'));
    for (let index = 0; index < sceneIndex; index++) await this.pressButton('Next sample scene');
    await this.pressButton(this.t('camera.shutter'));
  }

  async choosePhotos(files) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(this.t('common.chooseFromLibrary'));
    await (await fileChooser).setFiles(files);
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }

  /** Answers the app's requests for one API path in place of the server. */
  async interceptApi(pathname: string, handleRoute: (route: Route) => unknown) {
    const port = String(this.backend.apiPort);
    await this.page.route((url) => url.port === port && url.pathname === pathname, handleRoute);
  }
}
