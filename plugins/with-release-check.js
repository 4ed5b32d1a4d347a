const { withDangerousMod } = require('expo/config-plugins');

const { assertReleaseEnvironment } = require('./release-environment');

/** @type {import('expo/config-plugins').Mod} */
function checkEnvironment(config) {
  assertReleaseEnvironment(process.env);
  return config;
}

/**
 * Fails the generation of a native project whose configuration is incomplete. app.config.ts cannot
 * throw itself, because NativeWind also loads it for the dev entry.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withDangerousMod(withDangerousMod(config, ['ios', checkEnvironment]), [
    'android',
    checkEnvironment,
  ]);
