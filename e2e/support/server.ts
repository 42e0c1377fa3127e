import { create as createHttpClient } from 'axios';
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import readline from 'node:readline';

import {
  DATABASE_URL,
  findServerPython,
  PYTHON_ENVIRONMENT,
  VAR_DIRECTORY,
} from '@dev/scripts/environment';

import { WEB_DIRECTORY } from './exportApp';

interface Mail {
  recipient: string;
  subject: string;
  text: string;
}

interface Push {
  to: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

function buildEnvironment(): NodeJS.ProcessEnv {
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname = `shiftbell_e2e_${randomBytes(8).toString('hex')}`;
  return {
    ...process.env,
    ...PYTHON_ENVIRONMENT,
    DATABASE_URL: databaseUrl.href,
    DATABASE_POOL_SIZE: '5',
    SECRET_KEY: 'secret-key-for-end-to-end-tests-only',
    PASSWORD_HASH_ROUNDS: '4',
    PHOTO_DIRECTORY: path.join(VAR_DIRECTORY, 'e2e-photos'),
    LOG_LEVEL: 'WARNING',
  };
}

/** Starts the real server on a new database. With `demoTime`, it holds the demo hotel. */
export async function startServer(demoTime?: string) {
  const args = ['-m', 'shiftbell_dev.e2e', '--web-directory', WEB_DIRECTORY];
  if (demoTime) args.push('--demo-time', demoTime);
  // Detached from Ctrl-C: the server stops, and drops its database, when its input closes.
  const child = spawn(findServerPython(), args, {
    env: buildEnvironment(),
    stdio: ['pipe', 'pipe', 'inherit'],
    detached: true,
  });
  const exited = once(child, 'exit');
  const origin = await new Promise<string>((resolve, reject) => {
    readline.createInterface(child.stdout).once('line', resolve);
    child.once('exit', (code) => reject(new Error(`The test server exited with code ${code}.`)));
  });
  const control = createHttpClient({ baseURL: `${origin}/control`, proxy: false });

  return {
    origin,
    apiUrl: `${origin}/api`,
    async setTime(now: Date): Promise<void> {
      await control.put('/time', { now });
    },
    /** Runs each of the worker's periodic tasks once, which also sends mail and pushes. */
    async runTasks(): Promise<void> {
      await control.post('/tasks');
    },
    async listMail(recipient: string): Promise<Mail[]> {
      const { data } = await control.get<Mail[]>('/mail');
      return data.filter((mail) => mail.recipient === recipient);
    },
    async listPushes(token: string): Promise<Push[]> {
      const { data } = await control.get<Push[]>('/pushes');
      return data.filter((push) => push.to === token);
    },
    async stopServer(): Promise<void> {
      child.stdin.end();
      await exited;
    },
  };
}
