import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import {
  BOOKLET_TYPES,
  type FileRef,
  isAttachmentType,
  type StaffUpload,
} from '@fernleaf/contract';

import { ParserLimitError } from '../booklet-parser/booklet-parser';
import type { Context } from '../context';
import { daysFromNow } from '../database/expressions';
import { tooLarge, unavailable, wrongType } from '../http/refusals';

import { BACK_OFFICE } from './queries';
import type { ReceivedFile } from './receiving';
import { removeFile } from './removal';
import { withScratchFile } from './scratch';

const UNUSED_FILE_DAYS = 7;

async function sha256Of(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

async function storeFile(
  context: Context,
  uploaderId: string | null,
  { path, fileName, contentType }: { path: string; fileName: string; contentType: string }
): Promise<FileRef> {
  const { size: sizeBytes } = await stat(path);
  const file = {
    objectKey: randomUUID(),
    sizeBytes,
    sha256: await sha256Of(path),
    fileName,
    contentType,
  };

  // The row comes first, so that even a file whose upload is cut off is found and cleared away.
  await context.db
    .insertInto('files')
    .values({ ...file, uploaderId, keepUntil: daysFromNow(UNUSED_FILE_DAYS) })
    .execute();
  try {
    await context.fileStore.put(file.objectKey, path);
    return file;
  } catch (error) {
    await Promise.allSettled([removeFile(context, file.objectKey)]);
    throw unavailable('file store', error);
  }
}

export function storeAttachment(
  context: Context,
  studentId: string,
  file: ReceivedFile
): Promise<FileRef> {
  const { contentType } = file;
  if (!isAttachmentType(contentType)) throw wrongType('file', 'must be a PDF, JPG or PNG');
  return storeFile(context, studentId, { ...file, contentType });
}

function storeHtml(context: Context, file: ReceivedFile): Promise<StaffUpload | null> {
  return withScratchFile(async path => {
    const report = await context.bookletParser.prepareHtml(file.path, path).catch(error => {
      throw error instanceof ParserLimitError ? tooLarge('file', error.message) : error;
    });
    if (!report) return null;
    const prepared = { path, fileName: file.fileName, contentType: BOOKLET_TYPES.html };
    return { ...(await storeFile(context, BACK_OFFICE, prepared)), ...report };
  });
}

/** A booklet in any format, or an attachment for staff mail. */
export async function storeStaffFile(context: Context, file: ReceivedFile): Promise<StaffUpload> {
  const { contentType } = file;
  if (isAttachmentType(contentType) || contentType === BOOKLET_TYPES.epub) {
    return {
      ...(await storeFile(context, BACK_OFFICE, { ...file, contentType })),
      outsideImages: [],
    };
  }
  const mayBeHtml = contentType === undefined || contentType === 'application/xml';
  const stored = mayBeHtml ? await storeHtml(context, file) : null;
  if (!stored) throw wrongType('file', 'must be a PDF, EPUB, HTML, JPG or PNG');
  return stored;
}
