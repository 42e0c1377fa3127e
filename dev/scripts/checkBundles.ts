/** Fails unless the export in the given directory has both phone bundles, without dev code. */
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

const DEV_SOURCE_PATTERN = /^\/?(dev|e2e)\//;

function listBundleSources(exportDirectory: string, platform: string): string[] {
  const directory = path.join(exportDirectory, '_expo/static/js', platform);
  return fs
    .readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(fs.readFileSync(path.join(directory, name), 'utf8')).sources);
}

for (const platform of ['ios', 'android']) {
  const sources = listBundleSources(process.argv[2] ?? 'dist', platform);
  // Without this, a change in the source map's path format would pass the next assertion.
  assert(sources.includes('/src/App.tsx'), `The ${platform} source map lacks /src/App.tsx.`);
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  assert.deepEqual(devSources, [], `The ${platform} bundle holds files from dev/ or e2e/.`);
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
}
