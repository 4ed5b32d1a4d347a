// Exports the production bundles, and checks their size and that they hold nothing from dev/.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { devNull } from 'node:os';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BYTECODE_BYTES = 5_500_000;

/** An export reads neither the keys nor the Firebase files, so any value passes for them. */
const PLACEHOLDER_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://api.example.org',
  GOOGLE_MAPS_IOS_API_KEY: 'placeholder',
  GOOGLE_MAPS_ANDROID_API_KEY: 'placeholder',
  GOOGLE_SERVICES_PLIST: devNull,
  GOOGLE_SERVICES_JSON: devNull,
};

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8')) as Content;
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(
      `The ${platform} source map does not list "/src/App.tsx", so it cannot be checked`,
    );
  }
  const devSources = sources.filter((source) => /^\/(dev|e2e|server|test)\//.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  }

  const byteCount = statSync(bundlePath).size;
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  console.log(
    `${platform}: ${byteCount} bytes of bytecode, ${sources.length} modules, none from dev/`,
  );
}

execFileSync('expo', ['export', '--source-maps'], {
  stdio: 'inherit',
  env: { ...PLACEHOLDER_ENVIRONMENT, ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

const { fileMetadata } = readJson<ExportMetadata>('dist/metadata.json');
for (const platform of PLATFORMS) checkBundle(platform, `dist/${fileMetadata[platform].bundle}`);
