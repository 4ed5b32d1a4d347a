import { failApi, stallApi, type ScreenState } from './screen-state';

export const AUTH_STATES: ScreenState[] = [
  { name: 'welcome', user: 'none', arrange: (app, t) => app.waitForText(t('welcome.message')) },
  {
    name: 'welcome-invalid-email',
    user: 'none',
    async arrange(app, t) {
      await app.submitEmail('sam@example');
      await app.waitForText(t('welcome.invalidEmail'));
    },
  },
  {
    name: 'welcome-sending',
    user: 'none',
    async arrange(app) {
      await stallApi(app, '/auth/code');
      await app.submitEmail('sam@example.org');
    },
  },
  {
    name: 'welcome-unreachable',
    user: 'none',
    async arrange(app, t) {
      await app.interceptApi('/auth/code', (route) => route.abort());
      await app.submitEmail('sam@example.org');
      await app.waitForText(t('errors.network_error'));
    },
  },
  {
    name: 'welcome-rate-limited',
    user: 'none',
    async arrange(app, t) {
      await failApi(app, '/auth/code', 429, 'rate_limited');
      await app.submitEmail('sam@example.org');
      await app.waitForText(t('errors.retryInMinutes', { count: 25 }));
    },
  },
  {
    name: 'welcome-session-expired',
    async arrange(app, t) {
      await failApi(app, '/account', 401, 'unauthorized');
      await app.page.reload();
      await app.waitForText(t('errors.unauthorized'));
    },
  },
  {
    name: 'welcome-guest',
    user: 'guest',
    async arrange(app, t) {
      await app.openTab('Settings');
      await app.pressButton(t('common.signIn'));
      await app.waitForText(t('welcome.guestMessage'));
    },
  },
  {
    name: 'code-countdown',
    user: 'none',
    async arrange(app, t) {
      await app.submitEmail('sam@example.org');
      await app.getField(t('code.label')).fill('4829');
    },
  },
  {
    name: 'code-pasted',
    user: 'none',
    async arrange(app, t) {
      await stallApi(app, '/auth/verify');
      await app.submitEmail('sam@example.org');
      await app.getField(t('code.label')).fill('Code: 482 915');
      await app.waitForText(t('code.verifying'));
    },
  },
  {
    name: 'code-incorrect',
    user: 'none',
    async arrange(app, t) {
      await failApi(app, '/auth/verify', 401, 'code_incorrect');
      await app.submitEmail('sam@example.org');
      await app.getField(t('code.label')).fill('482915');
      await app.waitForText(t('errors.code_incorrect'));
    },
  },
  {
    name: 'code-expired',
    user: 'none',
    async arrange(app, t) {
      await failApi(app, '/auth/verify', 401, 'code_expired');
      await app.submitEmail('sam@example.org');
      await app.getField(t('code.label')).fill('482915');
      await app.page.clock.setFixedTime(Date.now() + 11 * 60_000);
      await app.waitForText(t('code.resend'));
    },
  },
  {
    name: 'splash',
    user: 'none',
    async arrange(app) {
      // Start-up waits for the preview's photo storage, which never opens here.
      await app.page.addInitScript('indexedDB.open = () => ({})');
      await app.page.reload();
    },
  },
  {
    name: 'unexpected-error',
    user: 'none',
    async arrange(app, t) {
      await app.waitForText(t('welcome.message'));
      await app.page.evaluate(() => localStorage.setItem('fogline.unsent-reports', '{'));
      await app.page.reload();
      await app.waitForText(t('crash.title'));
    },
  },
];
