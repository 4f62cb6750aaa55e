import type { IncomingHttpHeaders } from 'node:http';
import { Readable } from 'node:stream';

import type { FileRef } from '@fernleaf/contract';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';

import { Refusal, unavailable } from '../http/refusals';

import type { ByteRange, FileStore } from './file-store';

const UNSATISFIABLE = -1;

/** Undefined for the whole file, which is also the answer to a malformed or multiple range. */
function rangeOf(
  file: FileRef,
  headers: IncomingHttpHeaders,
  reply: FastifyReply
): ByteRange | undefined {
  if (!headers.range) return undefined;
  const ranges = parseRange(file.sizeBytes, headers.range, { combine: true });
  if (ranges === UNSATISFIABLE) {
    reply.header('content-range', `bytes */${file.sizeBytes}`);
    throw new Refusal(416, 'invalid', 'range: lies outside the file');
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

export async function sendFile(
  fileStore: FileStore,
  file: FileRef,
  reply: FastifyReply
): Promise<FastifyReply> {
  const { headers, method } = reply.request;
  const etag = `"${file.sha256}"`;
  const range = rangeOf(file, headers, reply);
  const needsBody = method === 'GET' && headers['if-none-match']?.replace('W/', '') !== etag;
  const content = needsBody
    ? await fileStore.read(file.objectKey, range).catch(error => {
        throw unavailable('file store', error);
      })
    : Readable.from([]);
  if (range) {
    reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  }
  const asciiName = file.fileName.replace(/[^ -~]/g, '_');
  return reply
    .headers({
      'content-type': file.contentType,
      'content-length': range ? range.end - range.start + 1 : file.sizeBytes,
      'content-disposition': contentDisposition(file.fileName, { fallback: asciiName }),
      'content-security-policy': 'sandbox',
      'accept-ranges': 'bytes',
      etag,
    })
    .send(content);
}
