import { createReadStream, createWriteStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { attachmentTypeOf, MB, SIGNATURE_BYTES } from '@fernleaf/contract';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromFile } from 'file-type';

import { invalid, Refusal, tooLarge } from '../http/refusals';

import { withScratchFile } from './scratch';

export interface ReceivedFile {
  path: string;
  fileName: string;
  /** Judged by content. Undefined for text. */
  contentType: string | undefined;
}

const MULTIPART_OVERHEAD_BYTES = 64 * 1_024;
const MAX_FILE_NAME_LENGTH = 200;

function tidyFileName(name: string): string {
  const characters = [...name.normalize().replace(/.*[/\\]|[\p{Control}\p{Surrogate}]/gu, '')];
  return characters.slice(-MAX_FILE_NAME_LENGTH).join('') || 'file';
}

async function streamToDisk(
  request: FastifyRequest,
  path: string,
  maxBytes: number
): Promise<{ fileName: string }> {
  const overLimit = tooLarge('file', `is too large; the limit is ${maxBytes / MB} MB`);
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES)
    throw overLimit;

  // A stream that has already ended would be waited for in vain.
  if (request.raw.destroyed) throw new Error('Cut short');
  const part = await request.file({ limits: { fileSize: maxBytes + 1, files: 1, fields: 10 } });
  if (part?.fieldname !== 'file') throw invalid('file', 'is missing from the multipart form');
  if (part.file.destroyed) throw new Error('Cut short');

  const target = createWriteStream(path);
  part.file.once('limit', () => part.file.destroy(overLimit));
  await pipeline(part.file, target);
  if (target.bytesWritten > maxBytes) throw overLimit;
  if (target.bytesWritten === 0) throw invalid('file', 'is empty');
  return { fileName: part.filename ?? '' };
}

async function contentTypeOf(path: string): Promise<string | undefined> {
  const start = await buffer(createReadStream(path, { end: SIGNATURE_BYTES - 1 }));
  const other = await fileTypeFromFile(path).catch(() => undefined);
  return attachmentTypeOf(start) ?? other?.mime;
}

/** Whatever is not the fault of our own disk is a form that was malformed or cut short. */
function explainFailure(error: Error): never {
  if (error instanceof Refusal || 'syscall' in error) throw error;
  throw invalid('file', 'must come whole, as the field `file` of a multipart form');
}

/** Streams the request's file to a scratch file, which lasts for as long as `keep` runs. */
export function receiveFile<T>(
  request: FastifyRequest<{ Querystring: { fileName?: string } }>,
  maxBytes: number,
  keep: (file: ReceivedFile) => Promise<T>
): Promise<T> {
  return withScratchFile(async path => {
    const { fileName } = await streamToDisk(request, path, maxBytes)
      .catch(explainFailure)
      // Many clients read the reply only once they have sent everything.
      .finally(() => request.raw.unpipe().resume());
    return keep({
      path,
      fileName: tidyFileName(request.query.fileName ?? fileName),
      contentType: await contentTypeOf(path),
    });
  });
}
