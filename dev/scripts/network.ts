import { once } from 'node:events';
import net from 'node:net';
import os from 'node:os';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

async function isPortListening(port: number): Promise<boolean> {
  const socket = net.connect(port, '127.0.0.1');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function canBindPort(port: number): Promise<boolean> {
  const server = net.createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

/** Returns the first free port at or above `preferredPort`. */
export async function findFreePort(preferredPort: number): Promise<number> {
  return (await canBindPort(preferredPort)) ? preferredPort : findFreePort(preferredPort + 1);
}

export async function waitForPort(port: number): Promise<void> {
  while (!(await isPortListening(port))) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

/** Returns this computer's IPv4 addresses on local networks. */
export function listNetworkAddresses(): string[] {
  return Object.values(os.networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}
