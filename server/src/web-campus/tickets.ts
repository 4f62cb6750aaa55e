import { type TicketHolder, WEB_LINK_SECONDS } from '@fernleaf/contract';

import { hashToken, newToken } from '../auth/secrets';
import type { SignIn } from '../auth/sign-ins';
import type { Database } from '../database/connection';
import { NOW, secondsFromNow } from '../database/expressions';
import { Refusal } from '../http/refusals';

export async function issueTicket(db: Database, signIn: SignIn): Promise<string> {
  const ticket = newToken();
  await db
    .insertInto('tickets')
    .values({ ...signIn, hash: hashToken(ticket), expiresAt: secondsFromNow(WEB_LINK_SECONDS) })
    .execute();
  return ticket;
}

export function redeemTicket(db: Database, ticket: string): Promise<TicketHolder> {
  return db
    .deleteFrom('tickets')
    .using('students')
    .whereRef('students.id', '=', 'studentId')
    .where('hash', '=', hashToken(ticket))
    .where('expiresAt', '>', NOW)
    .returning(['authId', 'studentNumber'])
    .executeTakeFirstOrThrow(
      () => new Refusal(404, 'not-found', 'ticket: is unknown, used or expired')
    );
}
