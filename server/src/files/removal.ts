import type { Context } from '../context';
import { NOW } from '../database/expressions';

/** The row goes only if the file does, and a foreign key stops both if the file is in use. */
export function removeFile({ db, fileStore }: Context, objectKey: string): Promise<void> {
  return db.transaction().execute(async trx => {
    await trx.deleteFrom('files').where('objectKey', '=', objectKey).execute();
    await fileStore.remove(objectKey);
  });
}

export async function removeUnusedFiles(context: Context): Promise<void> {
  const unused = await context.db
    .selectFrom('files')
    .leftJoin('bookletFiles', 'bookletFiles.objectKey', 'files.objectKey')
    .leftJoin('messages', 'messages.attachment', 'files.objectKey')
    .select('files.objectKey')
    .where('keepUntil', '<=', NOW)
    .where('bookletFiles.objectKey', 'is', null)
    .where('messages.attachment', 'is', null)
    .execute();
  for (const { objectKey } of unused) await removeFile(context, objectKey);
}
