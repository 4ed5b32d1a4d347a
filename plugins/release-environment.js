const { existsSync } = require('node:fs');

const VALUE_VARIABLES = [
  'EXPO_PUBLIC_API_URL',
  'GOOGLE_MAPS_IOS_API_KEY',
  'GOOGLE_MAPS_ANDROID_API_KEY',
];
const FILE_VARIABLES = ['GOOGLE_SERVICES_PLIST', 'GOOGLE_SERVICES_JSON'];

/** @type {(name: string, value: string | undefined) => string | null} */
function validateVariable(name, value) {
  if (!value) return `${name} is not set`;
  if (FILE_VARIABLES.includes(name) && !existsSync(value))
    return `${name} "${value}" is not a file`;
  if (name === 'EXPO_PUBLIC_API_URL' && !value.startsWith('https://')) {
    return `${name} "${value}" is not an https URL`;
  }
  return null;
}

/** @type {(environment: NodeJS.ProcessEnv) => void} */
function assertReleaseEnvironment(environment) {
  const errors = [...VALUE_VARIABLES, ...FILE_VARIABLES]
    .map((name) => validateVariable(name, environment[name]))
    .filter(Boolean);
  if (errors.length > 0) {
    throw new Error(`Invalid release configuration (see docs/releasing.md):\n${errors.join('\n')}`);
  }
}

module.exports = { assertReleaseEnvironment };
