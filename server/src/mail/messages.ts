import type { MailMessage, MessagePage } from '@fernleaf/contract';
import { type SelectQueryBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import { getThread, type Reader } from './threads';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { FILE_REF } from '../files/queries';
import { positionedBefore, toPage } from '../http/paging';

const PAGE_SIZE = 30;

function selectMessages(
  db: Database,
  threadId: string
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
      'sentAt',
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

export async function listMessages(
  db: Database,
  reader: Reader,
  threadId: string,
  cursor: string | undefined
): Promise<MessagePage> {
  const thread = await getThread(db, reader, threadId);
  const rows = await selectMessages(db, threadId)
    .where(positionedBefore(cursor))
    .orderBy('position', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, PAGE_SIZE, ({ position }) => position);
  return { thread, items: items.reverse(), nextCursor };
}
