import { isUtf8 } from 'node:buffer';

import type { FastifyInstance } from 'fastify';

import { invalid } from './refusals';

/** Refuses other encodings, whose umlauts would be garbled, and takes an empty body as none. */
export function acceptJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      if (body.length === 0) done(null, undefined);
      else if (isUtf8(body)) parse(request, body.toString(), done);
      else done(invalid('body', 'must be encoded as UTF-8'));
    }
  );
}
