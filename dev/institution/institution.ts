import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import type { AddressInfo } from 'node:net';

import formbody from '@fastify/formbody';
import Fastify from 'fastify';

import { openToPreview, redirectUris } from '../preview-access';

import { addBackOfficePage } from './back-office-page';
import { addPushRelay } from './push-relay';
import type { RelayedPush } from './relayed-push';
import { addSignInService } from './sign-in-service';
import { addWebCampus } from './web-campus';

interface Options {
  listenOn?: string;
  host?: string;
  port?: number;
  previewPort?: number;
  tls?: { key: Buffer; cert: Buffer };
  /** A function, because the server starts second and may not have its port yet. */
  serverUrl(): string;
}

export interface Institution {
  url: string;
  pushes: RelayedPush[];
  stop(): Promise<void>;
}

/** Stands in for all that an institution runs beside Fernleaf. */
export async function startInstitution({
  listenOn = '127.0.0.1',
  host = listenOn,
  port = 0,
  previewPort,
  tls,
  serverUrl,
}: Options): Promise<Institution> {
  const server: Server = tls ? createTlsServer(tls) : createServer();
  await once(server.listen(port, listenOn), 'listening');
  const url = `${tls ? 'https' : 'http'}://${host}:${(server.address() as AddressInfo).port}`;

  const app = Fastify({ serverFactory: handler => server.on('request', handler) });
  await openToPreview(app, previewPort);
  await app.register(formbody);
  await addSignInService(app, `${url}/oidc`, redirectUris(previewPort));
  await addBackOfficePage(app, serverUrl);
  addWebCampus(app, serverUrl);
  const pushes = addPushRelay(app);
  app.get('/', (_request, reply) => reply.redirect('/back-office'));
  await app.ready();

  return {
    url,
    pushes,
    async stop() {
      server.close().closeAllConnections();
      await app.close();
    },
  };
}
