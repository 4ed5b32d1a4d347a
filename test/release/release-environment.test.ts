import { assertReleaseEnvironment } from '../../plugins/release-environment';

const EXISTING_FILE = require.resolve('../../eas.json');

const ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://api.example.org',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_SERVICES_PLIST: EXISTING_FILE,
  GOOGLE_SERVICES_JSON: EXISTING_FILE,
};

it('accepts a complete environment', () => {
  expect(() => assertReleaseEnvironment(ENVIRONMENT)).not.toThrow();
});

it('names every missing variable at once', () => {
  const expectedLines = Object.keys(ENVIRONMENT).map((name) => `${name} is not set`);

  expect(() => assertReleaseEnvironment({})).toThrow(expectedLines.join('\n'));
});

it.each([
  ['GOOGLE_MAPS_IOS_API_KEY', '', 'is not set'],
  ['EXPO_PUBLIC_API_URL', 'http://example.org', '"http://example.org" is not an https URL'],
  ['GOOGLE_SERVICES_PLIST', 'missing.plist', '"missing.plist" is not a file'],
  ['GOOGLE_SERVICES_JSON', 'missing.json', '"missing.json" is not a file'],
])('rejects %s="%s"', (name, value, expected) => {
  const environment = { ...ENVIRONMENT, [name]: value };

  expect(() => assertReleaseEnvironment(environment)).toThrow(`${name} ${expected}`);
});
