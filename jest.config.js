process.env.TZ = 'America/Los_Angeles';

/** Prefixes of the packages that are published as untranspiled source or as ES modules. */
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'toastify-react-native',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test', '<rootDir>/src'],
    testMatch: [`<rootDir>/test/**/*.test?(.${platform}).{ts,tsx}`],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/mock-native-modules.ts',
      '<rootDir>/test/support/setup.ts',
    ],
    // Metro bundles this package's patched source, while Jest would resolve its CommonJS build.
    moduleNameMapper: { '^react-native-element-dropdown$': 'react-native-element-dropdown/src' },
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    // The Monday after daylight saving time ends, at 09:00 in San Francisco.
    fakeTimers: { enableGlobally: true, now: Date.parse('2026-11-02T17:00:00Z') },
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  // With an empty cache, the first test of a file also transforms lazily required modules.
  testTimeout: 120_000,
};
