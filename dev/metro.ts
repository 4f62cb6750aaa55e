import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';

import { StartupError } from '../server/src/startup-error';

import { untilAnswering } from './programs';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

interface Options {
  port: number;
  serverUrl: string;
  institutionUrl: string;
  onLan?: boolean;
  quiet?: boolean;
}

/** Resolves once Metro answers. It ends with this process at the latest. */
export async function startMetro(
  entry: 'phone' | 'preview',
  { port, serverUrl, institutionUrl, onLan, quiet }: Options
): Promise<ChildProcess> {
  const options = ['--port', String(port), '--host', onLan ? 'lan' : 'localhost'];
  const metro = spawn(
    process.execPath,
    ['--dns-result-order=ipv4first', EXPO_CLI, 'start', `dev/${entry}`, ...options],
    {
      stdio: ['ignore', quiet ? 'ignore' : 'inherit', 'inherit'],
      env: {
        ...process.env,
        NODE_ENV: 'development',
        BROWSER: 'none',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DEPENDENCY_VALIDATION: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_URL: serverUrl,
        EXPO_PUBLIC_INSTITUTION_URL: institutionUrl,
      },
    }
  );
  if (await untilAnswering(metro, `http://127.0.0.1:${port}/status`)) return metro;
  throw new StartupError(`Metro on port ${port} has stopped; its reason is printed above.`);
}
