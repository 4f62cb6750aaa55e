import { type ChildProcess, spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { requireFreePort } from './network';

export interface RunningProgram {
  url: string;
  child: ChildProcess;
}

/** Resolves once `url` answers, or with false if the program has ended before that. */
export async function untilAnswering(child: ChildProcess, url: string): Promise<boolean> {
  const end = (): boolean => child.kill();
  process.once('exit', end);
  child.once('exit', () => process.off('exit', end));

  while (child.exitCode === null && child.signalCode === null) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return true;
    await sleep(100);
  }
  return false;
}

/** Starts a Node program that serves `/health` on `PORT`. */
export async function startProgram(
  nodeArguments: string[],
  environment: Record<string, string>
): Promise<RunningProgram> {
  const PORT = String(await requireFreePort(0));
  const url = `http://127.0.0.1:${PORT}`;
  const child = spawn(process.execPath, nodeArguments, {
    env: { PORT, PUBLIC_URL: url, LOG_LEVEL: 'error', ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  if (!(await untilAnswering(child, `${url}/health`)))
    throw new Error(`${nodeArguments.at(-1)} did not start`);
  return { url, child };
}

/** What `npm start` runs. */
export function startProductionServer(
  environment: Record<string, string>
): Promise<RunningProgram> {
  return startProgram(['server/dist/main.js'], environment);
}
