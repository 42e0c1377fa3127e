import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const VAR_DIRECTORY = path.join(DEV_DIRECTORY, 'var');
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql://127.0.0.1:5432/shiftbell';
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without a terminal nobody can open the debugger, which Expo would otherwise download.
  ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
};
export const PYTHON_ENVIRONMENT = {
  PYTHONPATH: [SERVER_DIRECTORY, DEV_DIRECTORY].join(path.delimiter),
  PYTHONUNBUFFERED: '1',
};

/** Returns the interpreter of the server's environment, or throws with the command to run. */
export function findServerPython(): string {
  const result = spawnSync(
    'poetry',
    ['-C', SERVER_DIRECTORY, 'run', 'python', '-c', 'import sys, uvicorn; print(sys.executable)'],
    { encoding: 'utf8' },
  );
  if (result.error) {
    throw new Error('Poetry is not on PATH: install it with `pipx install poetry`.');
  }
  if (result.status !== 0) {
    throw new Error("The server's packages are missing: run `poetry -C server install`.");
  }
  return result.stdout.trim();
}
