import type { LiveEvent } from '@fernleaf/contract';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/connection';

export const CHANNEL = 'live';

/** What servers tell each other. PostgreSQL delivers it when, and only if, the write commits. */
export type Notice =
  | { to: 'student'; studentId: string; event: LiveEvent }
  | { to: 'everyone'; event: LiveEvent }
  | { to: 'ended-sign-in'; studentId: string; signInId: string };

function notify(notice: Notice): RawBuilder<unknown> {
  return sql`pg_notify(${CHANNEL}, ${JSON.stringify(notice)})`;
}

export async function announce(trx: Database, studentId: string, event: LiveEvent): Promise<void> {
  await trx
    .updateTable('students')
    .set({ lastEventAt: sql`clock_timestamp()` })
    .where('id', '=', studentId)
    .returning(notify({ to: 'student', studentId, event }).as('notified'))
    .execute();
}

export async function announceToEveryone(trx: Database, event: LiveEvent): Promise<void> {
  await sql`select ${notify({ to: 'everyone', event })}`.execute(trx);
}

export async function announceSignOut(
  trx: Database,
  studentId: string,
  signInId: string
): Promise<void> {
  await sql`select ${notify({ to: 'ended-sign-in', studentId, signInId })}`.execute(trx);
}
