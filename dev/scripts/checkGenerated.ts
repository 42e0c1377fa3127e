/** Fails if `npm run generate:api` changes a file. The regenerated files are left in place. */
import { execSync } from 'node:child_process';

import { computeDigest } from './digest';
import { ROOT_DIRECTORY } from './environment';

const GENERATED_PATHS = ['server/openapi.json', 'src/api/generated'];

const previousDigest = computeDigest(GENERATED_PATHS);
execSync('npm run generate:api', { cwd: ROOT_DIRECTORY, stdio: 'inherit' });

if (computeDigest(GENERATED_PATHS) !== previousDigest) {
  console.error(`${GENERATED_PATHS.join(' and ')} were out of date: commit the regenerated files.`);
  process.exit(1);
}
