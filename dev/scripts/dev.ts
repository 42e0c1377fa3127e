/** `npm run dev [-- --reset]`: the database, the server, its stand-ins and Expo. */
import { spawnSync, type SpawnOptions } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import {
  DATABASE_URL,
  EXPO_CLI_PATH,
  EXPO_ENVIRONMENT,
  findServerPython,
  PYTHON_ENVIRONMENT,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  VAR_DIRECTORY,
} from './environment';
import { findFreePort, listNetworkAddresses, waitForPort } from './network';
import { superviseProcesses, type ProcessSpec } from './processes';

type Ports = Record<'api' | 'expo' | 'inbox' | 'smtp', number>;

const NETWORK_ADDRESSES = listNetworkAddresses();
const PUBLIC_HOST = NETWORK_ADDRESSES[0] ?? 'localhost';

/** The key is kept, because sessions and PIN hashes in the database depend on it. */
function loadSecretKey(): string {
  const keyPath = path.join(VAR_DIRECTORY, 'secret-key');
  if (!fs.existsSync(keyPath)) {
    fs.writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return fs.readFileSync(keyPath, 'utf8');
}

function buildServerEnvironment(ports: Ports): NodeJS.ProcessEnv {
  const previewHosts = ['localhost', '127.0.0.1', ...NETWORK_ADDRESSES];
  return {
    SECRET_KEY: loadSecretKey(),
    PUBLIC_URL: `http://${PUBLIC_HOST}:${ports.api}`,
    CORS_ORIGINS: previewHosts.map((host) => `http://${host}:${ports.expo}`).join(','),
    PHOTO_DIRECTORY: path.join(VAR_DIRECTORY, 'photos'),
    LOG_LEVEL: 'WARNING',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(ports.smtp),
    SMTP_SECURITY: 'none',
    EXPO_PUSH_URL: `http://127.0.0.1:${ports.inbox}/push`,
    ...process.env,
    ...PYTHON_ENVIRONMENT,
    DATABASE_URL,
  };
}

function listServerProcesses(python: string, ports: Ports): ProcessSpec[] {
  const celery = 'celery --quiet --app shiftbell.worker';
  const commandsByName = {
    API: `uvicorn shiftbell.main:create_app --factory --host 0.0.0.0 --port ${ports.api} --reload --reload-dir shiftbell --log-level warning`,
    Worker: `${celery} worker --pool solo`,
    Scheduler: `${celery} beat`,
    'Stand-ins': `shiftbell_dev.stand_ins --smtp-port ${ports.smtp} --http-port ${ports.inbox}`,
  };
  const options: SpawnOptions = {
    cwd: SERVER_DIRECTORY,
    env: buildServerEnvironment(ports),
    stdio: ['ignore', 'inherit', 'inherit'],
  };
  return Object.entries(commandsByName).map(([name, command]) => ({
    name,
    command: python,
    args: ['-m', ...command.split(' ')],
    options,
  }));
}

function buildExpoProcess(ports: Ports): ProcessSpec {
  const env = { ...EXPO_ENVIRONMENT, ...process.env, EXPO_PUBLIC_API_PORT: String(ports.api) };
  return {
    name: 'Expo',
    command: process.execPath,
    args: [EXPO_CLI_PATH, 'start', 'dev', '--port', String(ports.expo)],
    // Expo draws its QR code and reads its shortcuts only when it owns the terminal.
    options: { cwd: ROOT_DIRECTORY, env, stdio: 'inherit' },
  };
}

/** Creates, migrates and seeds the database, and returns the test logins as text. */
function prepareDatabase(python: string, ports: Ports): string {
  const args = ['-m', 'shiftbell_dev.prepare_database', ...process.argv.slice(2)];
  const result = spawnSync(python, args, {
    env: buildServerEnvironment(ports),
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
  if (result.status !== 0) process.exit(1);
  return result.stdout;
}

async function startDevelopment(): Promise<void> {
  const python = findServerPython();
  fs.mkdirSync(VAR_DIRECTORY, { recursive: true });
  const ports = {
    api: await findFreePort(8000),
    expo: await findFreePort(8081),
    inbox: await findFreePort(8025),
    smtp: await findFreePort(1025),
  };

  console.log('Preparing the database…');
  const logins = prepareDatabase(python, ports);
  superviseProcesses([...listServerProcesses(python, ports), buildExpoProcess(ports)]);

  await Promise.all([ports.api, ports.expo, ports.inbox].map(waitForPort));
  console.log(`
Shiftbell is running. Ctrl-C stops everything.
  Browser preview  http://localhost:${ports.expo}
  Phone            exp://${PUBLIC_HOST}:${ports.expo}
  API              http://${PUBLIC_HOST}:${ports.api}
  Mail and pushes  http://localhost:${ports.inbox}
${logins}`);
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
