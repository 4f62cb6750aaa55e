import { tmpdir } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import { requireWritableFolder } from './files/writable-folders';
import { listen } from './http/listen';
import { createParts } from './parts';
import { createServer } from './server';
import { readSettings } from './settings';
import { exitWith } from './startup-error';

const LONGEST_SHUTDOWN_MS = 30_000;

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  await requireWritableFolder('TMPDIR', tmpdir());
  if (settings.FILES_DIR) await requireWritableFolder('FILES_DIR', settings.FILES_DIR);
  const server = await createServer(settings, createParts(settings));

  // A job that is still running at the deadline is taken over by another server, or the next.
  function shutDown(): void {
    Promise.race([server.close(), sleep(LONGEST_SHUTDOWN_MS)]).then(
      () => process.exit(0),
      exitWith
    );
  }
  process.once('SIGTERM', shutDown).once('SIGINT', shutDown);
  await listen(server, settings.HOST, settings.PORT);
}

main().catch(exitWith);
