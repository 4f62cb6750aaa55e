import type { MailFolder, MailThread, Page, ThreadPage } from '@fernleaf/contract';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { compileOnce } from '../database/compile-once';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { readTimeCursor, toPage } from '../http/paging';

import { THREAD } from './threads';

const PAGE_SIZE = 20;

/** Worded as in the partial indexes, so that PostgreSQL picks those. */
const SELECTIONS = {
  all: sql<boolean>`"messageCount" > 0`,
  inbox: sql<boolean>`"staffCount" > 0`,
  sent: sql<boolean>`"messageCount" > "staffCount"`,
  awaitingReply: sql<boolean>`"awaitingReply"`,
};
type Selection = keyof typeof SELECTIONS;

function selectPage(
  db: Database,
  selection: Selection,
  [time, id]: (string | RawBuilder<string>)[]
): SelectQueryBuilder<Tables, 'threads', MailThread> {
  return db
    .selectFrom('threads')
    .select(THREAD)
    .where(SELECTIONS[selection])
    .where(sql<boolean>`("lastMessageAt", id) < (${time}, ${id})`)
    .orderBy('threads.lastMessageAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1));
}

function toThreadPage(rows: MailThread[]): Page<MailThread> {
  return toPage(rows, PAGE_SIZE, ({ lastMessageAt, id }) => [lastMessageAt, id]);
}

export async function listAllThreads(
  db: Database,
  selection: Selection,
  cursor?: string
): Promise<Page<MailThread>> {
  return toThreadPage(await selectPage(db, selection, readTimeCursor(cursor)).execute());
}

type FolderRow = { threads: MailThread[]; unreadMail: number };

function compileFolder(
  selection: Selection
): (db: Database, studentId: string, time: string, id: string) => Promise<FolderRow[]> {
  return compileOnce((db, studentId, time, id) => {
    const threads = selectPage(db, selection, [time, id]).where('studentId', '=', studentId);
    return db
      .selectFrom('students')
      .select(['unreadMail', jsonArrayFrom(threads).as('threads')])
      .where('id', '=', studentId);
  });
}

const FOLDERS = {
  all: compileFolder('all'),
  inbox: compileFolder('inbox'),
  sent: compileFolder('sent'),
};

export async function listFolder(
  db: Database,
  studentId: string,
  { folder, cursor }: { folder?: MailFolder; cursor?: string }
): Promise<ThreadPage> {
  const [row] = await FOLDERS[folder ?? 'all'](db, studentId, ...readTimeCursor(cursor));
  return { ...toThreadPage(row?.threads ?? []), unreadTotal: row?.unreadMail ?? 0 };
}
