import { sql } from 'kysely';

import type { Database } from '../database/connection';
import { Refusal } from '../http/refusals';

async function staffMessagesUpTo(
  db: Database,
  threadId: string,
  messageId: string
): Promise<number> {
  const { staffCount } = await db
    .selectFrom('messages')
    .select('staffCount')
    .where('threadId', '=', threadId)
    .where('id', '=', messageId)
    .executeTakeFirstOrThrow(
      () => new Refusal(404, 'not-found', 'lastMessageId: is not in this thread')
    );
  return staffCount;
}

/** Mail that came after `lastMessageId` stays unread, however late the receipt arrives. */
export async function markRead(
  db: Database,
  threadId: string,
  lastMessageId?: string
): Promise<void> {
  const seen = lastMessageId && (await staffMessagesUpTo(db, threadId, lastMessageId));
  await db
    .updateTable('threads')
    .set({
      unreadForStudent: lastMessageId ? sql`least("unreadForStudent", "staffCount" - ${seen})` : 0,
    })
    .where('id', '=', threadId)
    .where('unreadForStudent', '>', 0)
    .execute();
}
