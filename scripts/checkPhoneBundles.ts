import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench|scripts)\//;
// The Hermes compiler ships no binary for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function exportBundles(): void {
  const options = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync(
    'npx',
    ['expo', 'export', ...options, ...(canCompileBytecode ? [] : ['--no-bytecode'])],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

function checkBundle(platform: string): void {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`${directory} must contain a source map`);

  const { sources } = JSON.parse(readFileSync(join(directory, mapName), 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes('/App.tsx')) throw new Error(`${mapName} must list /App.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${platform} bundle must not contain ${developmentSources.join(', ')}`);
  }

  const byteCount = statSync(join(directory, mapName.replace(/\.map$/, ''))).size;
  if (canCompileBytecode && byteCount >= MAX_BUNDLE_BYTES) {
    throw new Error(
      `${platform} bundle must be under ${MAX_BUNDLE_BYTES} bytes, received ${byteCount}`,
    );
  }
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, none from development`);
}

exportBundles();
checkBundle('ios');
checkBundle('android');
