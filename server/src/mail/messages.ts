import type { MailMessage, MailThread, MessagePage } from '@fernleaf/contract';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';

import { compileOnce } from '../database/compile-once';
import type { Database } from '../database/connection';
import { isoTime } from '../database/expressions';
import type { Tables } from '../database/tables';
import { FILE_REF } from '../files/queries';
import { readPositionCursor, toPage } from '../http/paging';
import { notFound } from '../http/refusals';

import { type Party, THREAD, visibleTo } from './threads';

const PAGE_SIZE = 30;

function selectMessages(
  db: Database,
  threadId: string | RawBuilder<string>
): SelectQueryBuilder<Tables, 'messages', MailMessage> {
  return db
    .selectFrom('messages')
    .select(({ selectFrom }) => [
      'id',
      'threadId',
      'position',
      'fromStudent',
      'body',
      jsonObjectFrom(
        selectFrom('files').select(FILE_REF).whereRef('objectKey', '=', 'attachment')
      ).as('attachment'),
      isoTime('sentAt'),
      sql.lit('sent' as const).as('sendState'),
    ])
    .where('threadId', '=', threadId);
}

export function findMessage(
  db: Database,
  threadId: string,
  id: string
): Promise<MailMessage | undefined> {
  return selectMessages(db, threadId).where('id', '=', id).executeTakeFirst();
}

type ThreadRow = { thread: MailThread | null; messages: MailMessage[] };

const selectThread = compileOnce<[Party, string, number], ThreadRow>(
  (db, party, threadId, position) => {
    const thread = db
      .selectFrom('threads')
      .select(THREAD)
      .where('id', '=', threadId)
      .where(visibleTo(party));
    const messages = selectMessages(db, threadId)
      .where('position', '<', sql<number>`${position}::bigint`)
      .orderBy('position', 'desc')
      .limit(sql.lit(PAGE_SIZE + 1));
    return db.selectNoFrom([
      jsonObjectFrom(thread).as('thread'),
      jsonArrayFrom(messages).as('messages'),
    ]);
  }
);

export async function listMessages(
  db: Database,
  party: Party,
  threadId: string,
  cursor: string | undefined
): Promise<MessagePage> {
  const [row] = await selectThread(db, party, threadId, readPositionCursor(cursor));
  if (!row?.thread) throw notFound('thread');
  const { items, nextCursor } = toPage(row.messages, PAGE_SIZE, ({ position }) => position);
  return { thread: row.thread, items: items.reverse(), nextCursor };
}
