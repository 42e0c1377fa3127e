/** Fails if the migrations, the OpenAPI file or the client do not match the server's code. */
import { spawnSync } from 'node:child_process';

import { computeDigest } from './digest';
import { DATABASE_URL, findServerPython, PYTHON_ENVIRONMENT, ROOT_DIRECTORY } from './environment';

const GENERATED_PATHS = ['server/openapi.json', 'src/api/generated'];

function runCommand(command: string, args: string[]): void {
  const env = { ...process.env, ...PYTHON_ENVIRONMENT, DATABASE_URL };
  const { status } = spawnSync(command, args, { cwd: ROOT_DIRECTORY, env, stdio: 'inherit' });
  if (status !== 0) process.exit(1);
}

runCommand(findServerPython(), ['-m', 'shiftbell_dev.check_migrations']);

const previousDigest = computeDigest(GENERATED_PATHS);
runCommand('npm', ['run', 'generate:api']);
if (computeDigest(GENERATED_PATHS) !== previousDigest) {
  console.error(`${GENERATED_PATHS.join(' and ')} were out of date: commit the regenerated files.`);
  process.exit(1);
}
