import { selectRadio, stallApi, type ScreenState } from './screen-state';

export const HOME_STATES: ScreenState[] = [
  { name: 'home-first-use', arrange: (app, t) => app.waitForText(t('home.steps.title')) },
  { name: 'home-guest', user: 'guest', arrange: (app) => app.openTab('Home') },
  {
    name: 'home-loading',
    user: 'none',
    async arrange(app) {
      await stallApi(app, '/requests');
      await app.signIn();
    },
  },
  {
    name: 'home-recent-reports',
    user: 'seeded',
    arrange: (app, t) => app.waitForText(t('status.open')),
  },
  {
    name: 'home-draft',
    async arrange(app, t) {
      await app.takePhoto();
      await app.waitForText(t('review.confidence.high'));
      await app.pressButton(t('review.close'));
      await app.waitForText(t('home.resume'));
    },
  },
  {
    name: 'home-camera-denied',
    device: { camera: 'denied' },
    arrange: (app, t) => app.waitForText(t('camera.deniedTitle')),
  },
  {
    name: 'home-offline',
    async arrange(app, t) {
      await app.waitForText(t('home.steps.title'));
      await app.setOffline(true);
      await app.waitForText(t('common.offline'));
    },
  },
];

export const CAMERA_STATES: ScreenState[] = [
  ...[
    {
      name: 'camera-permission-request',
      device: { camera: 'undetermined' },
      textKey: 'camera.requestTitle',
    },
    {
      name: 'camera-finding-location',
      device: { location: 'slow' },
      textKey: 'camera.location.searching',
    },
    { name: 'camera-location-found', device: {}, textKey: 'camera.location.found' },
    {
      name: 'camera-location-denied',
      device: { location: 'denied' },
      textKey: 'camera.location.off',
    },
    { name: 'camera-error', device: { camera: 'error' }, textKey: 'camera.errorTitle' },
  ].map(({ name, device, textKey }) => ({
    name,
    device,
    async arrange(app, t) {
      await app.pressButton(t('common.takePhoto'));
      await app.waitForText(t(textKey));
    },
  })),
  { name: 'camera-capturing', device: { camera: 'slow' }, arrange: (app) => app.takePhoto() },
  {
    name: 'camera-several',
    async arrange(app, t) {
      await app.pressButton(t('common.takePhoto'));
      await selectRadio(app, t('camera.modes.several'));
      await app.pressButton(t('camera.shutter'));
      await app.pressButton(t('camera.shutter'));
      await app.waitForText(t('camera.draftsSaved', { count: 2 }));
    },
  },
];
