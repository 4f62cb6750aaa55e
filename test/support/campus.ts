import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { dropDatabase, ensureDatabase } from '../../dev/database';
import { startInstitution } from '../../dev/institution/institution';
import { createDevServer, devEnvironment, readDevSettings } from '../../dev/server';
import { beginSignIn } from '../../server/src/auth/sign-ins';
import { openDatabase } from '../../server/src/database/connection';
import { TIMING } from '../../server/src/timing';

import { createClient } from './client';
import { createStaff } from './staff';

export const QUICK_TIMING = {
  ...TIMING,
  listenRetryDelay: 50,
  jobPollInterval: 100,
  firstPushRetryDelay: 20,
  longestPushRetryDelay: 100,
};

/** Fails any reply that strays from the contract, so that every test checks the contract too. */
async function holdToSchema(request, reply, payload) {
  request.routeOptions.schema?.response?.[reply.statusCode]?.parse(payload);
  return payload;
}

/** The real server on a database of its own, with the stand-in institution around it. */
export async function startCampus({ environment = {}, parts = {}, previewPort = undefined } = {}) {
  const database = `fernleaf_test_${randomBytes(6).toString('hex')}`;
  const DATABASE_URL = await ensureDatabase(database);
  const FILES_DIR = await mkdtemp(join(tmpdir(), 'fernleaf-files-'));
  const institution = await startInstitution({ previewPort, serverUrl: () => first.url });
  const logs = [];
  const servers = [];

  async function addServer(ownEnvironment = {}, ownParts = {}) {
    const settings = readDevSettings({
      ...devEnvironment(institution.url),
      DATABASE_URL,
      DATABASE_POOL_SIZE: '4',
      FILES_DIR,
      PUBLIC_URL: 'http://127.0.0.1',
      ...environment,
      ...ownEnvironment,
    });
    const logStream = { write: line => logs.push(line) };
    const routes = [];
    async function extend(app) {
      app.addHook('onRoute', route => void routes.push(route));
      app.addHook('preSerialization', holdToSchema);
    }
    const app = await createDevServer(settings, previewPort, {
      timing: QUICK_TIMING,
      logStream,
      extend,
      ...parts,
      ...ownParts,
    });
    servers.push(app);
    settings.PUBLIC_URL = await app.listen({ host: '127.0.0.1', port: 0 });
    return { app, routes, settings, url: settings.PUBLIC_URL };
  }

  const first = await addServer();
  const db = openDatabase(DATABASE_URL, 2);
  const staff = createStaff(first.url);

  /** Skips the sign-in pages, which have tests of their own. */
  async function signIn(student) {
    const tokens = await beginSignIn(db, student.id);
    return { ...student, ...tokens, ...createClient(first.url, tokens.accessToken) };
  }

  return {
    ...first,
    db,
    logs,
    institution,
    staff,
    addServer,
    signIn,
    anyone: createClient(first.url),
    backOffice: createClient(`${first.url}/back-office`, first.settings.BACK_OFFICE_KEY),
    newStudent: async () => signIn(await staff.addStudent()),
    async stop() {
      await Promise.all([...servers.map(app => app.close()), db.destroy()]);
      await institution.stop();
      await Promise.all([dropDatabase(database), rm(FILES_DIR, { recursive: true, force: true })]);
    },
  };
}
