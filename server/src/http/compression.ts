import { gzip, gzipSync } from 'node:zlib';

import type { onSendHookHandler } from 'fastify';

const WORTH_COMPRESSING = 4_096;
const WORTH_A_THREAD = 256 * 1_024;
const FASTEST = { level: 1 };

/** For a reply of usual size, a zlib stream or thread costs more than the compressing itself. */
export const compressReply: onSendHookHandler = (request, reply, payload, done) => {
  if (typeof payload !== 'string' || payload.length < WORTH_COMPRESSING) return done(null, payload);
  reply.header('vary', 'accept-encoding');
  if (!request.headers['accept-encoding']?.includes('gzip')) return done(null, payload);

  reply.header('content-encoding', 'gzip');
  if (payload.length < WORTH_A_THREAD) done(null, gzipSync(payload, FASTEST));
  else gzip(payload, FASTEST, (error, packed) => (error ? done(error) : done(null, packed)));
};
