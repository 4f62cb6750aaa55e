import type { MailThread, Page, StaffThreadInput } from '@fernleaf/contract';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/connection';
import { BACK_OFFICE } from '../files/queries';
import { olderThan, toPage } from '../http/paging';
import { conflict, notFound } from '../http/refusals';

const PAGE_SIZE = 20;

const THREAD = [
  'id',
  'studentId',
  'counterpart',
  'courseId',
  'subject',
  'lastMessageId',
  'lastMessageAt',
  'preview',
  'unreadForStudent',
] as const;

/** Worded as in the partial indexes, so that PostgreSQL picks those. */
const SELECTIONS = {
  all: sql<boolean>`"messageCount" > 0`,
  inbox: sql<boolean>`"staffCount" > 0`,
  sent: sql<boolean>`"messageCount" > "staffCount"`,
  awaitingReply: sql<boolean>`"awaitingReply"`,
};

/** A student's id, or BACK_OFFICE, which may see every thread. */
export type Reader = string | typeof BACK_OFFICE;

export function visibleTo(reader: Reader): RawBuilder<boolean> {
  return reader === BACK_OFFICE ? sql`true` : sql`"studentId" = ${reader}`;
}

export async function listThreads(
  db: Database,
  reader: Reader,
  selection: keyof typeof SELECTIONS,
  cursor: string | undefined
): Promise<Page<MailThread>> {
  const rows = await db
    .selectFrom('threads')
    .select(THREAD)
    .where(visibleTo(reader))
    .where(SELECTIONS[selection])
    .where(olderThan('lastMessageAt', cursor))
    .orderBy('lastMessageAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, PAGE_SIZE, ({ lastMessageAt, id }) => [lastMessageAt, id]);
}

export function getThread(db: Database, reader: Reader, id: string): Promise<MailThread> {
  return db
    .selectFrom('threads')
    .select(THREAD)
    .where('id', '=', id)
    .where(visibleTo(reader))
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
