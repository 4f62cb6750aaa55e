import { hash } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import { listen } from '../server/src/http/listen';
import { exitWith } from '../server/src/startup-error';

import { ensureDatabase } from './database';
import { createBackOffice } from './institution/back-office-client';
import { startInstitution } from './institution/institution';
import { startMetro } from './metro';
import { findLanAddress, requireFreePort } from './network';
import { fillSampleCampusOnce } from './sample/campus';
import { createDevServer, devEnvironment, readDevSettings } from './server';

const PORTS = { server: 4000, institution: 4001, phone: 8081, preview: 8082 };

const FILES_DIR = fileURLToPath(new URL('.files', import.meta.url));

// A database belongs with its files, so each checkout has its own.
const DATABASE = `fernleaf_dev_${hash('sha1', FILES_DIR).slice(0, 6)}`;

async function main(): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit(0));
  for (const port of Object.values(PORTS)) await requireFreePort(port);

  const lanAddress = process.argv.includes('--lan') ? findLanAddress() : undefined;
  const listenOn = lanAddress ? '0.0.0.0' : '127.0.0.1';
  const host = lanAddress ?? 'localhost';
  const serverUrl = `http://${host}:${PORTS.server}`;

  const DATABASE_URL = await ensureDatabase(DATABASE);
  const institution = await startInstitution({
    listenOn,
    host,
    port: PORTS.institution,
    previewPort: PORTS.preview,
    serverUrl: () => serverUrl,
  });
  const server = await createDevServer(
    readDevSettings({
      ...devEnvironment(institution.url),
      DATABASE_URL,
      FILES_DIR,
      PUBLIC_URL: serverUrl,
      LOG_LEVEL: 'warn',
    }),
    PORTS.preview
  );
  await listen(server, listenOn, PORTS.server);

  const urls = { serverUrl, institutionUrl: institution.url };
  await Promise.all([
    fillSampleCampusOnce(createBackOffice(serverUrl)),
    startMetro('phone', { ...urls, port: PORTS.phone, onLan: lanAddress !== undefined }),
    startMetro('preview', { ...urls, port: PORTS.preview }),
  ]);

  console.log(`
Fernleaf is running. Ctrl-C ends it.

  Preview in a browser   http://localhost:${PORTS.preview}
  Back office            ${institution.url}/back-office
  Metro for a phone      http://${host}:${PORTS.phone}
  Server                 ${serverUrl} (database ${DATABASE})
`);
}

main().catch(exitWith);
