import type { MailThread, StaffThreadInput } from '@fernleaf/contract';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/connection';
import { isoTime } from '../database/expressions';
import type { BACK_OFFICE } from '../files/queries';
import { conflict, notFound } from '../http/refusals';

export const THREAD = [
  'id',
  'studentId',
  'counterpart',
  'courseId',
  'subject',
  'lastMessageId',
  isoTime('lastMessageAt'),
  'preview',
  'unreadForStudent',
] as const;

/** A student's id, or BACK_OFFICE, which may see every thread. */
export type Party = string | typeof BACK_OFFICE;

export function visibleTo(party: Party | RawBuilder<Party>): RawBuilder<boolean> {
  return sql`(${party}::text is null or "studentId" = ${party})`;
}

export function getThread(db: Database, party: Party, id: string): Promise<MailThread> {
  return db
    .selectFrom('threads')
    .select(THREAD)
    .where('id', '=', id)
    .where(visibleTo(party))
    .executeTakeFirstOrThrow(() => notFound('thread'));
}

/** Leaves a thread that already exists as it is, whoever's it may be. */
export async function ensureThread(
  db: Database,
  id: string,
  thread: StaffThreadInput
): Promise<void> {
  await db
    .insertInto('threads')
    .values({ id, ...thread })
    .onConflict(clash => clash.doNothing())
    .execute();
}

export async function saveThread(
  db: Database,
  id: string,
  thread: StaffThreadInput
): Promise<void> {
  await db
    .insertInto('threads')
    .values({ id, ...thread })
    .onConflict(clash =>
      clash.column('id').doUpdateSet(thread).where('threads.studentId', '=', thread.studentId)
    )
    .returning('id')
    .executeTakeFirstOrThrow(() =>
      conflict('studentId', 'a thread cannot move to another student')
    );
}
