import { listen } from './http/listen';
import { createParts } from './parts';
import { createServer } from './server';
import { readSettings } from './settings';
import { exitWith } from './startup-error';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const server = await createServer(settings, createParts(settings));
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => server.close().then(() => process.exit(0), exitWith));
  }
  await listen(server, settings.HOST, settings.PORT);
}

main().catch(exitWith);
