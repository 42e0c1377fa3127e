/** Checks the content and size of both phone bundles in an export made with `--source-maps`. */
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

const DEV_SOURCE_PATTERN = /^\/?(dev|e2e)\//;
const FONT_SOURCE_PATTERN = /\.(otf|ttf)$/;
const MAX_BYTECODE_BYTES = 7_000_000;
/** The fonts that src/theme/ThemeProvider.tsx loads. */
const USED_FONT_NAMES = ['Inter_400Regular', 'Inter_600SemiBold', 'Inter_700Bold', 'Ionicons'];

function readJson(filePath: string) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function checkDevSources(platform: string, sources: string[]): void {
  // Without this, a change in the source map's path format would pass the next assertion.
  assert(sources.includes('/src/App.tsx'), `The ${platform} source map lacks /src/App.tsx.`);
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  assert.deepEqual(devSources, [], `The ${platform} bundle holds files from dev/ or e2e/.`);
}

function checkFonts(platform: string, sources: string[]): void {
  const fontNames = sources
    .filter((source) => FONT_SOURCE_PATTERN.test(source))
    .map((source) => path.parse(source).name);
  assert.deepEqual(
    new Set(fontNames),
    new Set(USED_FONT_NAMES),
    `The ${platform} bundle has the fonts ${fontNames.join(', ')}; expected ${USED_FONT_NAMES.join(', ')}.`,
  );
}

const exportDirectory = process.argv[2] ?? 'dist';
const { fileMetadata } = readJson(path.join(exportDirectory, 'metadata.json'));

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);
  const byteCount = fs.statSync(bundlePath).size;
  checkDevSources(platform, sources);
  checkFonts(platform, sources);
  // An export with --no-bytecode holds JavaScript, whose size is not that of a store build.
  assert(
    !bundlePath.endsWith('.hbc') || byteCount < MAX_BYTECODE_BYTES,
    `The ${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
  );
  console.log(`The ${platform} bundle has ${byteCount} bytes and ${sources.length} modules.`);
}
