import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { PROJECT_DIRECTORY } from './paths';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;
const SHUTDOWN_TIMEOUT_MS = 10_000;

export type Environment = Record<string, string | undefined>;

interface ProcessOptions {
  name: string;
  command: string;
  args: string[];
  environment: Environment;
  /** The process is ready once this URL answers with success. */
  healthUrl: string;
  onOutputLine(line: string): void;
}

export interface RunningProcess {
  name: string;
  /** Resolves when the process ends, for any reason. */
  exit: Promise<unknown>;
  stop(): Promise<void>;
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}

export async function startProcess(options: ProcessOptions): Promise<RunningProcess> {
  const { name, command, args, environment, healthUrl, onOutputLine } = options;
  const child = spawn(command, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  await once(child, 'spawn');
  // Vite ends this process on SIGTERM, without waiting for `stop`.
  const killChild = () => child.kill();
  process.once('exit', killChild);
  const exit = once(child, 'exit').finally(() => process.off('exit', killChild));
  [child.stdout, child.stderr].forEach(input =>
    createInterface({ input }).on('line', onOutputLine),
  );

  async function stop(): Promise<void> {
    child.kill();
    const timer = setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
    await exit;
    clearTimeout(timer);
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(healthUrl))) {
    if (child.exitCode !== null || child.signalCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`The ${name} did not start: ${healthUrl} gave no answer.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { name, exit, stop };
}
