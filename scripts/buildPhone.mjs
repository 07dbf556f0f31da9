// Exports the production bundles into dist/, and fails when one contains development code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench)\//;

function exportBundles() {
  const args = ['expo', 'export', '--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])];
  // The Hermes compiler has no binary for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  execFileSync('npx', args, { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1' } });
}

/** Returns the bundle's modules as paths from the project root, with a leading slash. */
function listBundleSources(platform) {
  const directory = join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((filename) => filename.endsWith('.map'))
    .flatMap((filename) => JSON.parse(readFileSync(join(directory, filename), 'utf8')).sources);
}

function checkBundle(platform) {
  const sources = listBundleSources(platform);
  if (!sources.includes('/index.ts')) throw new Error(`The ${platform} source map does not list /index.ts.`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${developmentSources.join(', ')}.`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules and no development code.`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
