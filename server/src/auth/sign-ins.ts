import { ACCESS_TOKEN_SECONDS, REFRESH_TOKEN_DAYS, type Tokens } from '@fernleaf/contract';

import type { Database } from '../database/connection';
import { daysFromNow, NOW, secondsFromNow } from '../database/expressions';
import { announceSignOut } from '../live/notices';

import { hashToken, newToken, sign } from './secrets';

export interface SignIn {
  signInId: string;
  studentId: string;
}

async function issueTokens(
  trx: Database,
  { signInId, studentId }: SignIn,
  refreshToken: string,
  generation: number
): Promise<Tokens> {
  const expiresAt = daysFromNow(REFRESH_TOKEN_DAYS);
  await trx
    .insertInto('refreshTokens')
    .values({ hash: hashToken(refreshToken), signInId, generation, expiresAt })
    .onConflict(clash => clash.column('hash').doUpdateSet({ expiresAt }))
    .execute();

  const accessToken = newToken();
  await trx
    .insertInto('accessTokens')
    .values({
      hash: hashToken(accessToken),
      signInId,
      studentId,
      expiresAt: secondsFromNow(ACCESS_TOKEN_SECONDS),
    })
    .execute();
  return { accessToken, refreshToken, expiresIn: ACCESS_TOKEN_SECONDS };
}

export function beginSignIn(db: Database, studentId: string): Promise<Tokens> {
  return db.transaction().execute(async trx => {
    const signIn = await trx
      .insertInto('signIns')
      .values({ studentId, expiresAt: daysFromNow(REFRESH_TOKEN_DAYS) })
      .returning(['id as signInId', 'studentId'])
      .executeTakeFirstOrThrow();
    return issueTokens(trx, signIn, newToken(), 1);
  });
}

function lockSignIn(
  trx: Database,
  refreshToken: string
): Promise<(SignIn & { generation: number; usedGeneration: number }) | undefined> {
  return trx
    .selectFrom('refreshTokens')
    .innerJoin('signIns', 'signIns.id', 'signInId')
    .select(['signInId', 'studentId', 'generation', 'usedGeneration'])
    .where('hash', '=', hashToken(refreshToken))
    .where('refreshTokens.expiresAt', '>', NOW)
    .forUpdate('signIns')
    .executeTakeFirst();
}

export async function removeSignIn(trx: Database, { signInId, studentId }: SignIn): Promise<void> {
  await trx.deleteFrom('signIns').where('id', '=', signInId).execute();
  await announceSignOut(trx, studentId, signInId);
}

export function endSignIn(db: Database, refreshToken: string): Promise<void> {
  return db.transaction().execute(async trx => {
    const signIn = await lockSignIn(trx, refreshToken);
    if (signIn) await removeSignIn(trx, signIn);
  });
}

/** Null when the token is refused. One used after its successor is stolen, and ends the sign-in. */
export function renewSignIn(
  db: Database,
  secret: string,
  refreshToken: string
): Promise<Tokens | null> {
  return db.transaction().execute(async trx => {
    const signIn = await lockSignIn(trx, refreshToken);
    if (!signIn) return null;
    if (signIn.generation < signIn.usedGeneration) {
      await removeSignIn(trx, signIn);
      return null;
    }
    await trx
      .updateTable('signIns')
      .set({ usedGeneration: signIn.generation, expiresAt: daysFromNow(REFRESH_TOKEN_DAYS) })
      .where('id', '=', signIn.signInId)
      .execute();
    // Derived, not random: a refresh repeated after a lost reply gets the same successor.
    const successor = sign(secret, 'refresh token', refreshToken);
    return issueTokens(trx, signIn, successor, signIn.generation + 1);
  });
}
