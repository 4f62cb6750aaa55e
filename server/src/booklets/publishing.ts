import {
  BOOKLET_FORMATS,
  BOOKLET_TYPES,
  type BookletFormat,
  type BookletInput,
  type FileRef,
  type PublishedBooklet,
} from '@fernleaf/contract';

import type { Database } from '../database/connection';
import { takeTurn } from '../database/expressions';
import { saveRecord } from '../database/records';
import { BACK_OFFICE, getOwnUpload } from '../files/queries';
import { invalid } from '../http/refusals';
import { enqueue } from '../jobs/queue';

import { getPublishedBooklet } from './queries';

type FormatFile = FileRef & { format: BookletFormat };

async function resolveFormats(
  db: Database,
  formats: BookletInput['formats']
): Promise<FormatFile[]> {
  const files: FormatFile[] = [];
  for (const format of BOOKLET_FORMATS) {
    const reference = formats[format];
    if (!reference) continue;
    const field = `formats.${format}`;
    const file = await getOwnUpload(db, BACK_OFFICE, field, reference.objectKey);
    if (file.contentType !== BOOKLET_TYPES[format]) {
      throw invalid(field, `must be ${BOOKLET_TYPES[format]}, but the file is ${file.contentType}`);
    }
    files.push({ ...file, format });
  }
  return files;
}

export function publishBooklet(
  db: Database,
  id: string,
  { moduleId, title, formats }: BookletInput
): Promise<PublishedBooklet> {
  return db.transaction().execute(async trx => {
    await takeTurn(trx, 'booklet', id);
    const files = await resolveFormats(trx, formats);
    const fingerprint = files.map(({ format, sha256 }) => `${format}:${sha256}`).join(' ');
    const before = await trx
      .selectFrom('booklets')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    const version =
      before?.fingerprint === fingerprint ? before.version : (before?.version ?? 0) + 1;
    await saveRecord(trx, 'booklets', { id, moduleId, title, version, fingerprint });

    await trx.deleteFrom('bookletFiles').where('bookletId', '=', id).execute();
    for (const { format, objectKey, sha256 } of files) {
      await trx.insertInto('bookletFiles').values({ bookletId: id, format, objectKey }).execute();
      await enqueue(trx, 'extractText', { format, objectKey }, { key: `text ${sha256}` });
    }
    return getPublishedBooklet(trx, id);
  });
}

export async function withdrawBooklet(db: Database, id: string): Promise<void> {
  await db.updateTable('booklets').set({ moduleId: null }).where('id', '=', id).execute();
}

export async function releaseWithdrawnFiles(db: Database): Promise<void> {
  const withdrawn = db.selectFrom('booklets').select('id').where('moduleId', 'is', null);
  await db.deleteFrom('bookletFiles').where('bookletId', 'in', withdrawn).execute();
}
