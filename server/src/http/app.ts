import { hash } from 'node:crypto';

import etag from '@fastify/etag';
import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import { MB } from '@fernleaf/contract';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  LogController,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Parts } from '../parts';
import type { Settings } from '../settings';

import { closePromptly } from './closing';
import { compressReply } from './compression';
import { describeForLog, sendError } from './error-handler';
import { acceptJson } from './json-bodies';
import { notFound } from './refusals';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

const MAX_JSON_BYTES = MB;
const MAX_SOCKET_MESSAGE_BYTES = 4_096;
const IDLE_CONNECTION_MS = 120_000;

export async function createApp(settings: Settings, logStream: Parts['logStream']): Promise<App> {
  const app: App = Fastify({
    logger: { level: settings.LOG_LEVEL, stream: logStream, serializers: { err: describeForLog } },
    // A request's line would hold signed URLs.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    bodyLimit: MAX_JSON_BYTES,
    connectionTimeout: IDLE_CONNECTION_MS,
    // Overlong ids should reach validation, which names the field.
    routerOptions: { maxParamLength: 16_384 },
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  // Reply schemas type the handlers and feed the OpenAPI document. Tests hold replies to them.
  app.setSerializerCompiler(() => reply => JSON.stringify(reply));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('route');
  });
  acceptJson(app);
  closePromptly(app);

  app.addHook('onRequest', (_request, reply, done) => {
    // The phones' own HTTP caches would outlive a sign-out.
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });
  await app.register(multipart);
  await app.register(websocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
  });
  await app.register(etag, { weak: true, hashFn: body => hash('sha256', body, 'base64url') });
  app.addHook('onSend', compressReply);
  return app;
}
