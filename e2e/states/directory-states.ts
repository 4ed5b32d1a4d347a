import { failApi, stallApi, type ScreenState } from './screen-state';

async function openSetting(app, label) {
  await app.openTab('Settings');
  await app.pressButton(new RegExp(`^${label}:`));
}

async function savePhone(app, phone) {
  const label = app.t('settings.phone.label');
  await openSetting(app, label);
  await app.getField(label).fill(phone);
  await app.pressButton(app.t('common.save'));
}

export const CONTACT_STATES: ScreenState[] = [
  { name: 'contacts-list', user: 'guest', arrange: (app) => app.waitForText('Public Works') },
  {
    name: 'contacts-search-results',
    user: 'guest',
    arrange: (app) => app.page.getByRole('searchbox').fill('supervisor'),
  },
  {
    name: 'contacts-no-results',
    user: 'guest',
    arrange: (app) => app.page.getByRole('searchbox').fill('zeppelin'),
  },
  {
    name: 'contacts-offline',
    user: 'guest',
    async arrange(app, t) {
      await app.page.addInitScript(() => localStorage.removeItem('fogline.queries'));
      await app.openApp({ network: 'offline' });
      await app.waitForText(t('contacts.offline'));
    },
  },
];

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings-signed-in', user: 'seeded', arrange: (app) => app.openTab('Settings') },
  { name: 'settings-guest', user: 'guest', arrange: (app) => app.openTab('Settings') },
  {
    name: 'settings-editing',
    user: 'seeded',
    arrange: (app, t) => openSetting(app, t('settings.displayName.label')),
  },
  {
    name: 'settings-invalid',
    async arrange(app, t) {
      await savePhone(app, '555');
      await app.waitForText(t('settings.phone.invalid'));
    },
  },
  {
    name: 'settings-save-failed',
    async arrange(app, t) {
      await failApi(app, '/account');
      await savePhone(app, '415 555 0100');
      await app.waitForText(t('errors.internal_error'));
    },
  },
  {
    name: 'settings-saved',
    async arrange(app, t) {
      await savePhone(app, '415 555 0100');
      await app.waitForText(t('settings.saved'));
    },
  },
  {
    name: 'settings-language',
    user: 'guest',
    arrange: (app, t) => openSetting(app, t('settings.language')),
  },
  {
    name: 'settings-appearance',
    user: 'guest',
    arrange: (app, t) => openSetting(app, t('settings.appearance')),
  },
  {
    name: 'settings-privacy',
    user: 'guest',
    async arrange(app, t) {
      await app.openTab('Settings');
      await app.pressButton(t('privacy.title'));
    },
  },
  {
    name: 'settings-sign-out-dialog',
    async arrange(app, t) {
      await app.openTab('Settings');
      await app.pressButton(t('settings.signOut'));
    },
  },
  {
    name: 'settings-delete-dialog',
    async arrange(app, t) {
      await app.openTab('Settings');
      await app.pressButton(t('settings.deleteAccount'));
    },
  },
  {
    name: 'settings-deleting',
    async arrange(app, t) {
      await stallApi(app, '/account');
      await app.openTab('Settings');
      await app.pressButton(t('settings.deleteAccount'));
      await app.pressButton(t('settings.deleteConfirm'));
    },
  },
  {
    name: 'settings-delete-failed',
    async arrange(app, t) {
      await failApi(app, '/account');
      await app.openTab('Settings');
      await app.pressButton(t('settings.deleteAccount'));
      await app.pressButton(t('settings.deleteConfirm'));
      await app.waitForText(t('errors.internal_error'));
    },
  },
];
