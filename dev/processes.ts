import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { waitUntil } from './waitUntil';

const START_TIMEOUT_MS = 180_000;

export interface Command extends Pick<SpawnOptions, 'cwd' | 'env' | 'stdio'> {
  name: string;
  executablePath: string;
  args: string[];
}

const runningProcesses = new Set<ChildProcess>();

// Covers every way out that skips `stopProcess`: an error, a signal handler, a failed test.
process.on('exit', () => runningProcesses.forEach((child) => child.kill()));

function spawnCommand({ executablePath, args, cwd, env, stdio }: Command): ChildProcess {
  const child = spawn(executablePath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: stdio ?? ['ignore', 'inherit', 'inherit'],
  });
  runningProcesses.add(child);
  child.once('exit', () => runningProcesses.delete(child));
  return child;
}

async function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

export async function runProcess(command: Command): Promise<void> {
  const [exitCode] = await once(spawnCommand(command), 'exit');
  if (exitCode !== 0) throw new Error(`${command.name} exited with code ${exitCode}`);
}

/** Starts a server process and resolves once `readinessUrl` answers with a 2xx status. */
export async function startProcess(command: Command, readinessUrl: string): Promise<ChildProcess> {
  const child = spawnCommand(command);
  const isReady = (): Promise<boolean> => {
    if (!runningProcesses.has(child)) throw new Error(`${command.name} exited while starting`);
    return isResponding(readinessUrl);
  };
  await waitUntil(`an answer from ${readinessUrl}`, isReady, START_TIMEOUT_MS);
  return child;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!runningProcesses.has(child)) return;
  child.kill();
  await once(child, 'exit');
}

export async function stopAllProcesses(): Promise<void> {
  await Promise.all([...runningProcesses].map(stopProcess));
}
