import { gzip, gzipSync } from 'node:zlib';

import { MB } from '@fernleaf/contract';
import type { onSendHookHandler } from 'fastify';
import { LRUCache } from 'lru-cache';

const WORTH_COMPRESSING = 4_096;
const WORTH_A_THREAD = 256 * 1_024;
const FASTEST = { level: 1, chunkSize: 4_096 };

/** News, the FAQ and a course's modules are the same for many. An ETag is a hash of the body. */
const packedByEtag = new LRUCache<string, Buffer, string>({
  maxSize: 8 * MB,
  sizeCalculation: packed => packed.buffer.byteLength,
  // For a reply of usual size, a zlib stream or thread costs more than the compressing itself.
  memoMethod: (_etag, _stale, { context: body }) => gzipSync(body, FASTEST),
});

export const compressReply: onSendHookHandler = (request, reply, body, done) => {
  if (typeof body !== 'string' || body.length < WORTH_COMPRESSING) return done(null, body);
  reply.header('vary', 'accept-encoding');
  const etag = reply.getHeader('etag');
  if (!etag || !request.headers['accept-encoding']?.includes('gzip')) return done(null, body);

  reply.header('content-encoding', 'gzip');
  if (body.length < WORTH_A_THREAD) done(null, packedByEtag.memo(String(etag), { context: body }));
  else gzip(body, FASTEST, (error, packed) => (error ? done(error) : done(null, packed)));
};
