import { SEEDED_EMAIL } from '../support/app-driver';
import { failApi, selectRadio, stallApi, type ScreenState } from './screen-state';

export const HISTORY_STATES: ScreenState[] = [
  {
    name: 'reports-loading',
    user: 'none',
    async arrange(app) {
      await stallApi(app, '/requests');
      await app.signIn();
      await app.openTab('MyReports');
    },
  },
  {
    name: 'reports-empty',
    async arrange(app, t) {
      await app.openTab('MyReports');
      await app.waitForText(t('reports.empty.all'));
    },
  },
  { name: 'reports-guest', user: 'guest', arrange: (app) => app.openTab('MyReports') },
  {
    name: 'reports-list',
    user: 'seeded',
    async arrange(app, t) {
      await app.openTab('MyReports');
      await app.waitForText(t('status.open'));
    },
  },
  {
    name: 'reports-closed-filter',
    user: 'seeded',
    async arrange(app, t) {
      await app.openTab('MyReports');
      await selectRadio(app, t('reports.filters.closed'));
      await app.waitForText(t('status.closed_duplicate'));
    },
  },
  {
    name: 'reports-not-sent-filter',
    user: 'seeded',
    async arrange(app, t) {
      await app.openTab('MyReports');
      await selectRadio(app, t('reports.filters.not_sent'));
      await app.waitForText(t('status.failed'));
    },
  },
  {
    name: 'reports-map',
    user: 'seeded',
    async arrange(app, t) {
      await app.openTab('MyReports');
      await app.pressButton(t('reports.showMap'));
      await app.page
        .getByRole('button', { name: t('status.closed_resolved') })
        .dispatchEvent('click');
    },
  },
  {
    name: 'reports-refreshing',
    user: 'seeded',
    async arrange(app, t) {
      await stallApi(app, '/requests/refresh');
      await app.openTab('MyReports');
      await app.getButton(/311/).first().click();
      await app.waitForText(t('reports.checking'));
    },
  },
  {
    name: 'reports-next-page',
    user: 'none',
    async arrange(app, t) {
      await app.interceptApi('/requests', async (route) => {
        const url = new URL(route.request().url());
        if (!url.searchParams.has('cursor')) await route.continue({ url: `${url}&limit=2` });
      });
      await app.signIn(SEEDED_EMAIL);
      await app.openTab('MyReports');
      await app.waitForText(t('status.open'));
    },
  },
  {
    name: 'reports-empty-filter',
    async arrange(app, t) {
      await app.takePhoto();
      await app.pressButton(t('review.close'));
      await app.openTab('MyReports');
      await selectRadio(app, t('reports.filters.closed'));
      await app.waitForText(t('reports.empty.closed'));
    },
  },
  {
    name: 'reports-error',
    user: 'none',
    async arrange(app, t) {
      await failApi(app, '/requests');
      await app.signIn();
      await app.openTab('MyReports');
      await app.waitForText(t('reports.errorTitle'));
    },
  },
  {
    name: 'reports-error-with-cache',
    user: 'seeded',
    async arrange(app, t) {
      await app.openTab('MyReports');
      await app.waitForText(t('status.open'));
      await failApi(app, '/requests');
      await app.getButton(/311/).first().click();
      await app.waitForText(t('reports.staleError'));
    },
  },
  {
    name: 'reports-offline',
    async arrange(app, t) {
      await app.openTab('MyReports');
      await app.waitForText(t('reports.empty.all'));
      await app.setOffline(true);
      await app.waitForText(t('common.offline'));
    },
  },
];
