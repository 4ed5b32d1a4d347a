import { createLibraryPhoto } from '../support/scenes';
import { failApi, type ScreenState } from './screen-state';

export const LOCATION_STATES: ScreenState[] = [
  {
    name: 'review-no-pin',
    device: { location: 'denied' },
    async arrange(app, t) {
      await app.takePhoto();
      await app.waitForText(t('review.confidence.high'));
      await app.waitForText(t('location.pinPrompt'));
    },
  },
  {
    name: 'review-pin-to-confirm',
    async arrange(app, t) {
      await app.choosePhotos(await createLibraryPhoto('broken-bench'));
      await app.waitForText(t('review.confidence.high'));
      await app.waitForText(t('location.confirmPrompt'));
    },
  },
  {
    name: 'review-weak-gps',
    device: { location: 'inaccurate' },
    async arrange(app, t) {
      await app.takePhoto();
      await app.waitForText(t('review.confidence.high'));
    },
  },
  {
    name: 'review-outside-city',
    device: { location: 'outside' },
    async arrange(app, t) {
      await app.takePhoto();
      await app.waitForText(t('review.confidence.high'));
      await app.waitForText(t('errors.outside_city'));
    },
  },
  {
    name: 'review-no-address',
    async arrange(app, t) {
      await failApi(app, '/geocode');
      await app.takePhoto();
      await app.waitForText(t('review.confidence.high'));
    },
  },
  {
    name: 'adjust-placing',
    device: { location: 'denied' },
    async arrange(app, t) {
      await app.takePhoto();
      await app.pressButton(t('location.placePin'));
    },
  },
  {
    name: 'adjust-moving',
    async arrange(app, t) {
      await app.takePhoto();
      await app.pressButton(t('location.adjust'));
    },
  },
  {
    name: 'adjust-outside-city',
    device: { location: 'outside' },
    async arrange(app, t) {
      await app.takePhoto();
      await app.pressButton(t('location.adjust'));
    },
  },
  {
    name: 'adjust-search-results',
    async arrange(app, t) {
      await app.takePhoto();
      await app.pressButton(t('location.adjust'));
      await app.page.getByRole('searchbox').fill('valencia & 1');
      await app.waitForText(/16th St/);
    },
  },
  {
    name: 'adjust-no-results',
    async arrange(app, t) {
      await app.takePhoto();
      await app.pressButton(t('location.adjust'));
      await app.page.getByRole('searchbox').fill('Atlantis Blvd');
      await app.waitForText(t('location.searchEmpty'));
    },
  },
  {
    name: 'adjust-offline',
    async arrange(app, t) {
      await app.takePhoto();
      await app.waitForText(t('review.confidence.high'));
      await app.pressButton(t('location.adjust'));
      await app.page.getByRole('searchbox').fill('780 valencia');
      await app.setOffline(true);
      await app.waitForText(t('location.searchOffline'));
    },
  },
];
