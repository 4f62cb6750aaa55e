import {
  type Answer,
  type AssistantMessage,
  messagesOfTurn,
  type Page,
  QUESTIONS_PER_DAY,
  type Turn,
} from '@fernleaf/contract';
import type { SelectQueryBuilder } from 'kysely';

import type { Database } from '../database/connection';
import { takeTurn } from '../database/expressions';
import type { Tables } from '../database/tables';
import { readPositionCursor, toPage } from '../http/paging';
import { Refusal } from '../http/refusals';

const PAGE_SIZE = 30;

/** One student's chat in one course, on one calendar day on campus. */
export interface Chat {
  studentId: string;
  courseId: string;
  day: string;
}

function selectChat(
  db: Database,
  { studentId, courseId }: Chat
): SelectQueryBuilder<Tables, 'questions', object> {
  return db
    .selectFrom('questions')
    .where('studentId', '=', studentId)
    .where('courseId', '=', courseId);
}

export async function countRemaining(db: Database, chat: Chat): Promise<number> {
  const asked = await selectChat(db, chat).select('id').where('day', '=', chat.day).execute();
  return Math.max(0, QUESTIONS_PER_DAY - asked.length);
}

/** Stores and counts a turn. A question that was sent before gets its stored answer instead. */
export function recordTurn(
  db: Database,
  chat: Chat,
  turn: Turn
): Promise<{ reply: Answer; isNew: boolean }> {
  return db.transaction().execute(async trx => {
    await takeTurn(trx, 'questions', chat.studentId, chat.courseId);
    const remainingToday = await countRemaining(trx, chat);
    const stored = await selectChat(trx, chat)
      .select(['answer', 'sources'])
      .where('id', '=', turn.id)
      .executeTakeFirst();
    if (stored) return { isNew: false, reply: { ...stored, remainingToday } };
    if (remainingToday === 0) throw new Refusal(429, 'daily-limit', 'Daily question limit reached');

    const { answer, sources } = turn;
    await trx
      .insertInto('questions')
      .values({ ...chat, ...turn, sources: JSON.stringify(sources) })
      .execute();
    return { isNew: true, reply: { answer, sources, remainingToday: remainingToday - 1 } };
  });
}

export async function replaceAnswer(
  db: Database,
  { studentId, courseId }: Chat,
  id: string,
  answer: string
): Promise<void> {
  await db
    .updateTable('questions')
    .set({ answer })
    .where(row => row.and({ studentId, courseId, id }))
    .execute();
}

/** The answered turns before the given one, oldest first. */
export async function listRecentTurns(
  db: Database,
  chat: Chat,
  beforeId: string,
  count: number
): Promise<{ question: string; answer: string }[]> {
  const turns = await selectChat(db, chat)
    .select(['text as question', 'answer'])
    .where('id', '!=', beforeId)
    .orderBy('position', 'desc')
    .limit(count)
    .execute();
  return turns.reverse();
}

export async function listHistory(
  db: Database,
  chat: Chat,
  cursor: string | undefined
): Promise<Page<AssistantMessage>> {
  const rows = await selectChat(db, chat)
    .select(['id', 'position', 'text', 'answer', 'sources', 'createdAt'])
    .where('position', '<', readPositionCursor(cursor))
    .orderBy('position', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, PAGE_SIZE, ({ position }) => position);
  return {
    nextCursor,
    items: items.reverse().flatMap(turn => messagesOfTurn(turn, chat.courseId, turn.createdAt)),
  };
}
