import { sql } from 'kysely';

import { compileOnce } from '../database/compile-once';
import type { Database } from '../database/connection';
import { NOW } from '../database/expressions';
import { sharedPerTick } from '../database/per-tick';

import { hashToken } from './secrets';
import type { SignIn } from './sign-ins';

/** Asks the database on every call, so a sign-out holds at once on every server. */
export type FindSignIn = (accessToken: string) => Promise<SignIn | undefined>;

const selectSignIns = compileOnce<[string[]], SignIn & { hash: string }>((db, hashes) =>
  db
    .selectFrom('accessTokens')
    .select(['hash', 'signInId', 'studentId'])
    .where('hash', '=', sql<string>`any(${hashes})`)
    .where('expiresAt', '>', NOW)
);

export function createSignInFinder(db: Database): FindSignIn {
  return sharedPerTick(async accessTokens => {
    const hashes = accessTokens.map(hashToken);
    const rows = await selectSignIns(db, hashes);
    const signIns = new Map(
      rows.map(({ hash, signInId, studentId }) => [hash, { signInId, studentId }])
    );
    return hashes.map(hash => signIns.get(hash));
  });
}
