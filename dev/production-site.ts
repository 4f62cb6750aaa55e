import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type Database, openDatabase } from '../server/src/database/connection';

import { dropDatabase, ensureDatabase } from './database';
import { type Institution, startInstitution } from './institution/institution';
import { type RunningProgram, startProductionServer } from './programs';
import { devEnvironment } from './server';

/** An empty database and an institution on https, around any number of production builds. */
export interface ProductionSite {
  databaseUrl: string;
  db: Database;
  institution: Institution;
  /** The path of the institution's self-signed certificate. */
  certificate: string;
  startServer(environment?: Record<string, string>): Promise<RunningProgram>;
  stop(): Promise<void>;
}

const SELF_SIGNED =
  'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1';

export async function createProductionSite(): Promise<ProductionSite> {
  const database = `fernleaf_site_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await ensureDatabase(database);
  const db = openDatabase(databaseUrl, 4);
  const servers: RunningProgram[] = [];

  const folder = await mkdtemp(join(tmpdir(), 'fernleaf-site-'));
  const key = join(folder, 'key.pem');
  const certificate = join(folder, 'certificate.pem');
  execFileSync('openssl', [...SELF_SIGNED.split(' '), '-keyout', key, '-out', certificate], {
    stdio: 'pipe',
  });
  const tls = { key: await readFile(key), cert: await readFile(certificate) };
  const institution = await startInstitution({ tls, serverUrl: () => servers.at(-1)?.url ?? '' });

  return {
    databaseUrl,
    db,
    institution,
    certificate,
    async startServer(environment) {
      const server = await startProductionServer({
        ...devEnvironment(institution.url),
        DATABASE_URL: databaseUrl,
        FILES_DIR: join(folder, 'files'),
        NODE_EXTRA_CA_CERTS: certificate,
        ...environment,
      });
      servers.push(server);
      return server;
    },
    async stop() {
      for (const { child } of servers) child.kill('SIGKILL');
      await Promise.all([db.destroy(), institution.stop()]);
      await Promise.all([dropDatabase(database), rm(folder, { recursive: true })]);
    },
  };
}
