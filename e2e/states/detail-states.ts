import { SCENE_INDEXES } from '../support/scenes';
import { failApi, scrollToText, selectRadio, stallApi, type ScreenState } from './screen-state';

/** Opens the seeded report with the given status chip; `index` counts among several, as in `at`. */
async function openReport(app, status, index = 0) {
  const filter = ['open', 'closed'].find((name) => status.startsWith(name)) ?? 'not_sent';
  await app.openTab('MyReports');
  await selectRadio(app, app.t(`reports.filters.${filter}`));
  await app
    .getButton(new RegExp(`, ${app.t(`status.${status}`)}$`))
    .nth(index)
    .click();
  await app.waitForText(app.t('detail.delete'));
}

export const DETAIL_STATES: ScreenState[] = [
  {
    name: 'detail-submitting',
    async arrange(app, t) {
      await app.takePhoto();
      await stallApi(app, '/requests');
      await app.pressButton(t('review.submit'));
      await app.waitForText(t('status.submitting'));
    },
  },
  {
    name: 'detail-waiting-for-connection',
    async arrange(app, t) {
      await app.takePhoto();
      await app.waitForText(t('review.confidence.high'));
      await app.setOffline(true);
      await app.pressButton(t('review.submit'));
      await app.waitForText(t('status.waiting_for_connection'));
    },
  },
  {
    name: 'detail-daily-limit',
    async arrange(app, t) {
      await app.takePhoto();
      await failApi(app, '/requests', 429, 'rate_limited');
      await app.pressButton(t('review.submit'));
      await app.waitForText(t('status.waiting_for_limit'));
    },
  },
  {
    name: 'detail-just-accepted',
    async arrange(app, t) {
      await app.takePhoto(SCENE_INDEXES.fallenBranch);
      await app.pressButton(t('review.submit'));
      await app.waitForText(t('detail.trackingNumber'));
    },
  },
  ...[
    'waiting_for_city',
    'open',
    'closed_resolved',
    'closed_duplicate',
    'closed_transferred',
    'closed_not_found',
    'closed_no_action',
    'closed_other',
    'failed',
  ].map((status) => ({
    name: `detail-${status.replaceAll('_', '-')}`,
    user: 'seeded',
    arrange: (app) => openReport(app, status),
  })),
  {
    name: 'detail-token-only',
    async arrange(app, t) {
      await app.backend.setFaults({ city: 'slow_token' });
      await app.takePhoto(SCENE_INDEXES.fallenBranch);
      await app.pressButton(t('review.submit'));
      await app.waitForText(t('detail.token'));
    },
  },
  {
    name: 'detail-overdue',
    user: 'seeded',
    async arrange(app, t) {
      await openReport(app, 'open', -1);
      await app.waitForText(t('detail.overdueTitle'));
    },
  },
  {
    name: 'detail-city-access-refused',
    user: 'seeded',
    async arrange(app, t) {
      await openReport(app, 'failed', -1);
      await app.waitForText(t('detail.openOfficialForm'));
    },
  },
  {
    name: 'detail-fields',
    user: 'seeded',
    async arrange(app, t) {
      await openReport(app, 'open');
      await scrollToText(app, t('detail.delete'));
    },
  },
  {
    name: 'detail-photo',
    user: 'seeded',
    async arrange(app, t) {
      await openReport(app, 'open');
      await app.pressButton(t('detail.viewPhoto'));
    },
  },
  {
    name: 'detail-delete-dialog',
    user: 'seeded',
    async arrange(app, t) {
      await openReport(app, 'open');
      await app.pressButton(t('detail.delete'));
      await app.waitForText(t('detail.deleteTitle'));
    },
  },
  {
    name: 'detail-not-found',
    async arrange(app, t) {
      await app.openApp({}, `/reports/${crypto.randomUUID()}`);
      await app.waitForText(t('detail.notFoundTitle'));
    },
  },
  {
    name: 'review-report-again',
    user: 'seeded',
    async arrange(app, t) {
      await openReport(app, 'closed_not_found');
      await app.pressButton(t('detail.reportAgain'));
      await app.pressButton(t('camera.shutter'));
      await app.waitForText(t('review.publicNotice'));
      await scrollToText(app, t('common.description'));
    },
  },
];
