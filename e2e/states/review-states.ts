import { createLibraryPhoto, SCENE_INDEXES } from '../support/scenes';
import { failApi, scrollToText, type ScreenState } from './screen-state';

export const REVIEW_STATES: ScreenState[] = [
  ...[
    { name: 'review-analyzing', model: 'delay_30s', textKey: 'review.analyzing' },
    { name: 'review-high-confidence', model: null, textKey: 'review.confidence.high' },
    {
      name: 'review-medium-confidence',
      model: 'medium_confidence',
      textKey: 'review.confidence.medium',
    },
    { name: 'review-low-confidence', model: 'low_confidence', textKey: 'review.confidence.low' },
    { name: 'review-analysis-failed', model: 'http_500', textKey: 'review.notices.failed' },
    { name: 'review-no-problem', model: 'no_problem', textKey: 'review.notices.no_problem' },
    { name: 'review-emergency', model: 'emergency', textKey: 'review.emergencyTitle' },
    { name: 'review-people', model: 'people', textKey: 'review.people' },
  ].map(({ name, model, textKey }) => ({
    name,
    async arrange(app, t) {
      await app.backend.setFaults({ model });
      await app.takePhoto(SCENE_INDEXES.mattress);
      await app.waitForText(t(textKey));
    },
  })),
  {
    name: 'review-offline',
    async arrange(app, t) {
      await app.openApp({ network: 'offline' });
      await app.takePhoto();
      await app.waitForText(t('review.notices.offline'));
    },
  },
  {
    name: 'review-guest',
    user: 'guest',
    async arrange(app, t) {
      await app.openTab('Home');
      await app.takePhoto();
      await app.waitForText(t('review.notices.guest'));
    },
  },
  {
    name: 'review-category-list',
    async arrange(app, t) {
      await app.takePhoto();
      await app.waitForText(t('review.confidence.high'));
      await app.pressButton(new RegExp(`^${t('review.category')}:`));
    },
  },
  {
    name: 'review-categories-unavailable',
    async arrange(app, t) {
      await failApi(app, '/services');
      await app.page.addInitScript(() => localStorage.removeItem('fogline.queries'));
      await app.page.reload();
      await app.takePhoto();
      await scrollToText(app, t('review.categoriesUnavailable'));
    },
  },
  {
    name: 'review-required-attributes',
    async arrange(app, t) {
      await app.takePhoto(SCENE_INDEXES.blockedBikeLane);
      await scrollToText(app, t('review.anonymousParking'));
    },
  },
  {
    name: 'review-description-too-short',
    async arrange(app, t) {
      await app.takePhoto();
      await app.waitForText(t('review.confidence.high'));
      await app.getField(t('common.description')).fill('Paint');
      await scrollToText(app, t('review.descriptionErrors.description_too_short', { min: 10 }));
    },
  },
  {
    name: 'review-description-too-long',
    async arrange(app, t) {
      await app.takePhoto();
      await app.waitForText(t('review.confidence.high'));
      await app.getField(t('common.description')).fill('Paint on the shutter. '.repeat(190));
      await scrollToText(app, t('review.descriptionErrors.description_too_long', { max: 4000 }));
    },
  },
  {
    name: 'review-nearby-requests',
    async arrange(app, t) {
      await app.takePhoto(SCENE_INDEXES.pothole);
      await scrollToText(app, t('nearby.title'));
    },
  },
  {
    name: 'review-old-photo',
    async arrange(app, t) {
      await app.choosePhotos(
        await createLibraryPhoto('fallen-branch', {
          capturedAt: '2026:10:31 14:07:48',
          hasGps: true,
        }),
      );
      await app.waitForText(t('review.confidence.high'));
    },
  },
  {
    name: 'review-several',
    async arrange(app, t) {
      await app.choosePhotos(
        await Promise.all(
          ['broken-bench', 'mattress'].map((scene) => createLibraryPhoto(scene, { hasGps: true })),
        ),
      );
      await app.waitForText(t('review.confidence.high'));
    },
  },
  {
    name: 'review-unreadable-photo',
    async arrange(app, t) {
      await app.choosePhotos({
        name: 'damaged.jpg',
        mimeType: 'image/jpeg',
        buffer: Buffer.from('not a JPEG'),
      });
      await app.waitForText(t('review.unreadableTitle'));
    },
  },
  {
    name: 'review-discard-dialog',
    async arrange(app, t) {
      await app.takePhoto();
      await app.waitForText(t('review.confidence.high'));
      await app.pressButton(t('review.discard'));
      await app.waitForText(t('review.discardTitle'));
    },
  },
];
