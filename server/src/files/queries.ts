import type { FileRef } from '@fernleaf/contract';

import type { Database } from '../database/connection';
import { invalid } from '../http/refusals';

export const FILE_REF = [
  'files.objectKey',
  'files.sizeBytes',
  'files.sha256',
  'files.fileName',
  'files.contentType',
] as const;

/** The uploader of the files that no student uploaded. */
export const BACK_OFFICE = null;

/** The file that a request's `field` refers to. Callers can refer only to their own uploads. */
export async function getOwnUpload(
  db: Database,
  uploaderId: string | null,
  field: string,
  objectKey: string
): Promise<FileRef> {
  return db
    .selectFrom('files')
    .select(FILE_REF)
    .where('objectKey', '=', objectKey)
    .where('uploaderId', 'is not distinct from', uploaderId)
    .executeTakeFirstOrThrow(() => invalid(field, 'is not a file that you uploaded'));
}

export function findFile(db: Database, objectKey: string): Promise<FileRef | undefined> {
  return db
    .selectFrom('files')
    .select(FILE_REF)
    .where('objectKey', '=', objectKey)
    .executeTakeFirst();
}
