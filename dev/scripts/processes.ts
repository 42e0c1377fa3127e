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
    spawn(command, args, options).on('exit', (exitCode) => {
      if (!isStopping && exitCode) {
        console.error(`${name} exited with code ${exitCode}; stopping the other processes.`);
        process.exitCode = exitCode;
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
