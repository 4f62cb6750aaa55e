import type { MailMessage, MailThread, NewMessage, NewThread } from '@fernleaf/contract';
import { sql } from 'kysely';

import { findEnrolmentStatus } from '../courses/enrolments';
import type { Database } from '../database/connection';
import { BACK_OFFICE } from '../files/queries';
import { conflict, invalid, notFound } from '../http/refusals';
import { announce } from '../live/notices';
import { pushToStudent } from '../push/queueing';

import { resolveAttachment } from './attachments';
import { findMessage } from './messages';
import { ensureThread, getThread, type Party, visibleTo } from './threads';

const PREVIEW_LENGTH = 100;

/** Adds the message to its thread, unless it is there already. */
async function append(
  db: Database,
  sender: Party,
  threadId: string,
  { id, body, attachment: reference }: NewMessage
): Promise<{ message: MailMessage; isNew: boolean }> {
  const attachment = reference && (await resolveAttachment(db, sender, reference));
  const fromStudent = sender !== BACK_OFFICE;
  const unread = fromStudent ? 0 : 1;

  // One statement, so that it is atomic in one round trip. The lock keeps positions in order.
  const { rows } = await sql<{ position: number; sentAt: string }>`
    with thread as (
      select id, "messageCount", "staffCount" from threads
      where id = ${threadId} and ${visibleTo(sender)}
      for no key update
    ), added as (
      insert into messages
        ("threadId", id, position, "staffCount", "fromStudent", body, attachment, "sentAt")
      select id, ${id}, "messageCount" + 1, "staffCount" + ${unread}, ${fromStudent}, ${body},
        ${attachment?.objectKey ?? null}, clock_timestamp()
      from thread
      on conflict do nothing
      returning *
    )
    update threads set
      "messageCount" = added.position,
      "staffCount" = added."staffCount",
      "unreadForStudent" = "unreadForStudent" + ${unread},
      "awaitingReply" = added."fromStudent",
      "lastMessageId" = added.id,
      "lastMessageAt" = added."sentAt",
      preview = left(added.body, ${PREVIEW_LENGTH})
    from added
    where threads.id = added."threadId"
    returning added.position, added."sentAt"
  `.execute(db);

  const [added] = rows;
  if (added) {
    return {
      isNew: true,
      message: { id, threadId, fromStudent, body, attachment, ...added, sendState: 'sent' },
    };
  }

  const thread = await getThread(db, sender, threadId);
  const message = await findMessage(db, thread.id, id);
  if (!message) throw notFound('thread');
  const isSameFile = message.attachment?.sha256 === attachment?.sha256;
  if (message.body !== body || message.fromStudent !== fromStudent || !isSameFile) {
    throw conflict('id', 'belongs to a different message in this thread');
  }
  return { isNew: false, message };
}

export async function sendAsStudent(
  db: Database,
  studentId: string,
  threadId: string,
  input: NewMessage
): Promise<MailMessage> {
  const { message } = await append(db, studentId, threadId, input);
  return message;
}

export async function beginThread(
  db: Database,
  studentId: string,
  { id, message, ...envelope }: NewThread
): Promise<MailThread> {
  if (envelope.courseId && !(await findEnrolmentStatus(db, studentId, envelope.courseId))) {
    throw invalid('courseId', 'is not one of your courses');
  }
  return db.transaction().execute(async trx => {
    await ensureThread(trx, id, { ...envelope, studentId });
    await append(trx, studentId, id, message);
    return getThread(trx, studentId, id);
  });
}

export function sendAsStaff(
  db: Database,
  threadId: string,
  input: NewMessage
): Promise<MailMessage> {
  return db.transaction().execute(async trx => {
    const { message, isNew } = await append(trx, BACK_OFFICE, threadId, input);
    if (isNew) {
      const { studentId } = await getThread(trx, BACK_OFFICE, threadId);
      await announce(trx, studentId, { type: 'mail.received', threadId, messageId: message.id });
      await pushToStudent(trx, studentId, { kind: 'mail', id: threadId });
    }
    return message;
  });
}
