import { spawn, type SpawnOptions } from 'node:child_process';

const KILL_TIMEOUT_MS = 5000;

export interface ProcessSpec {
  name: string;
  command: string;
  args: string[];
  options: SpawnOptions;
}

/** Runs `specs` until one exits or this process is signalled, then stops them all. */
export function superviseProcesses(specs: ProcessSpec[]): void {
  let isStopping = false;

  const children = specs.map(({ name, command, args, options }) =>
    spawn(command, args, options).on('exit', (exitCode, signal) => {
      // Ctrl-C can reach a child before it reaches this process.
      if (!isStopping && exitCode !== 0 && signal !== 'SIGINT') {
        console.error(`${name} exited with ${signal ?? `code ${exitCode}`}; stopping the others.`);
        process.exitCode = exitCode ?? 1;
      }
      stopChildren();
    }),
  );

  function stopChildren() {
    if (isStopping) return;
    isStopping = true;
    children.forEach((child) => child.kill('SIGTERM'));
    setTimeout(() => children.forEach((child) => child.kill('SIGKILL')), KILL_TIMEOUT_MS).unref();
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, stopChildren);
  }
}
