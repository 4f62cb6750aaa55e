import type { BookletText } from '@fernleaf/contract';

import type { Database } from '../database/connection';

export async function getText(db: Database, sha256: string): Promise<BookletText> {
  const text = await db
    .selectFrom('bookletTexts')
    .select(['status', 'sha256', 'passages as items'])
    .where('sha256', '=', sha256)
    .executeTakeFirst();
  return text ?? { status: 'pending', sha256, items: [] };
}

export async function saveText(
  db: Database,
  { sha256, status, items }: BookletText
): Promise<void> {
  await db
    .insertInto('bookletTexts')
    .values({ sha256, status, passages: JSON.stringify(items) })
    .onConflict(clash => clash.doNothing())
    .execute();
}

export async function removeUnusedTexts(db: Database): Promise<void> {
  await db
    .deleteFrom('bookletTexts')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('files')
            .select('objectKey')
            .whereRef('files.sha256', '=', 'bookletTexts.sha256')
        )
      )
    )
    .execute();
}
