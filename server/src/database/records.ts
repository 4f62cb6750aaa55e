import type { Insertable } from 'kysely';

import type { Database } from './connection';
import type { Tables } from './tables';

/** The tables whose rows the back office writes whole, under ids of its own. */
type RecordTable = 'tutors' | 'courses' | 'modules' | 'booklets' | 'assessments' | 'news' | 'faq';

export async function saveRecord<Table extends RecordTable>(
  db: Database,
  table: Table,
  record: Insertable<Tables[Table]>
): Promise<void> {
  // The signature has matched the record to its table, which Kysely cannot do for a union.
  const row = record as Insertable<Tables[RecordTable]>;
  await db
    .insertInto<RecordTable>(table)
    .values(row)
    .onConflict(clash => clash.column('id').doUpdateSet(row))
    .execute();
}

export async function deleteRecord(db: Database, table: RecordTable, id: string): Promise<void> {
  await db.deleteFrom(table).where('id', '=', id).execute();
}
