import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './environment';

function listFiles(relativePath: string, excludedPattern?: RegExp): string[] {
  if (excludedPattern?.test(relativePath)) return [];
  const absolutePath = path.join(ROOT_DIRECTORY, relativePath);
  if (!fs.statSync(absolutePath).isDirectory()) return [relativePath];
  return fs
    .readdirSync(absolutePath)
    .sort()
    .flatMap((name) => listFiles(path.posix.join(relativePath, name), excludedPattern));
}

/** Hashes the names and contents of the files under `relativePaths`, relative to the root. */
export function computeDigest(relativePaths: string[], excludedPattern?: RegExp): string {
  const hash = createHash('sha256');
  for (const filePath of relativePaths.flatMap((entry) => listFiles(entry, excludedPattern))) {
    hash.update(filePath).update(fs.readFileSync(path.join(ROOT_DIRECTORY, filePath)));
  }
  return hash.digest('hex');
}
