import type { PushRegistration, QuietHours } from '@fernleaf/contract';

import type { SignIn } from '../auth/sign-ins';
import type { Database } from '../database/connection';
import { isAnyOf, NOW } from '../database/expressions';
import type { PushJob } from '../jobs/queue';

export interface Recipient extends PushRegistration {
  studentId: string;
  quietHours: QuietHours | null;
}

const TOGGLES = { mail: 'notifyMail', grade: 'notifyGrades', news: 'notifyNews' } as const;
const MAX_TOKENS_PER_SIGN_IN = 5;

/** Takes the token from whichever sign-in had it: a phone serves one student at a time. */
export async function registerToken(
  db: Database,
  { signInId }: SignIn,
  registration: PushRegistration
): Promise<void> {
  const row = { ...registration, signInId, registeredAt: NOW };
  await db
    .insertInto('pushTokens')
    .values(row)
    .onConflict(clash => clash.column('token').doUpdateSet(row))
    .execute();

  const superseded = db
    .selectFrom('pushTokens')
    .select('token')
    .where('signInId', '=', signInId)
    .orderBy('registeredAt', 'desc')
    .offset(MAX_TOKENS_PER_SIGN_IN);
  await db.deleteFrom('pushTokens').where('token', 'in', superseded).execute();
}

export async function dropTokens(db: Database, tokens: string[]): Promise<void> {
  if (tokens.length > 0)
    await db.deleteFrom('pushTokens').where(isAnyOf('token', tokens)).execute();
}

export async function findRecipients(
  db: Database,
  { target, studentIds, onlyTokens }: PushJob
): Promise<Recipient[]> {
  const recipients = await db
    .selectFrom('students')
    .innerJoin('signIns', 'studentId', 'students.id')
    .innerJoin('pushTokens', 'signInId', 'signIns.id')
    .select(['studentId', 'quietHours', 'token', 'platform', 'language'])
    .where(isAnyOf('students.id', studentIds))
    .where(TOGGLES[target.kind], '=', true)
    .where('expiresAt', '>', NOW)
    .execute();
  return onlyTokens ? recipients.filter(({ token }) => onlyTokens.includes(token)) : recipients;
}
