import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { computeDigest } from '@dev/scripts/digest';
import {
  EXPO_CLI_PATH,
  EXPO_ENVIRONMENT,
  ROOT_DIRECTORY,
  VAR_DIRECTORY,
} from '@dev/scripts/environment';

export const WEB_DIRECTORY = path.join(VAR_DIRECTORY, 'web');

const DIGEST_PATH = path.join(WEB_DIRECTORY, 'source-digest');
const SOURCE_DIRECTORIES = ['app', 'assets', 'dev', 'src'];
const CONFIG_FILE_PATTERN = /\.(css|js|json|ts)$/;
const UNBUNDLED_PATH_PATTERN =
  /^dev\/(\.expo|node_modules|scripts|shiftbell_dev|testing|var)$|_cache$|\.test\.tsx?$/;

function computeSourceDigest(): string {
  const configFiles = fs
    .readdirSync(ROOT_DIRECTORY)
    .filter((name) => CONFIG_FILE_PATTERN.test(name));
  return computeDigest([...SOURCE_DIRECTORIES, ...configFiles], UNBUNDLED_PATH_PATTERN);
}

/** Exports the dev app for the browser, unless the last export was made from the same sources. */
export default function exportApp(): void {
  const sourceDigest = computeSourceDigest();
  if (fs.existsSync(DIGEST_PATH) && fs.readFileSync(DIGEST_PATH, 'utf8') === sourceDigest) return;

  console.log('Exporting the app…');
  const options = ['--platform', 'web', '--no-minify', '--output-dir', WEB_DIRECTORY];
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', ...options, 'dev'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  fs.writeFileSync(DIGEST_PATH, sourceDigest);
}
