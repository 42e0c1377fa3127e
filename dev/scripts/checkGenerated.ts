/** Fails if the OpenAPI file or the client does not match the server's code. */
import { spawnSync } from 'node:child_process';

import { computeDigest } from './digest';
import { ROOT_DIRECTORY } from './environment';

const GENERATED_PATHS = ['server/openapi.json', 'src/api/generated'];

const previousDigest = computeDigest(GENERATED_PATHS);
const result = spawnSync('npm', ['run', 'generate:api'], { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
if (result.status !== 0) process.exit(1);
if (computeDigest(GENERATED_PATHS) !== previousDigest) {
  console.error(`${GENERATED_PATHS.join(' and ')} were out of date: commit the regenerated files.`);
  process.exit(1);
}
