import { type RawBuilder, sql } from 'kysely';

import type { Database } from './connection';

/** The database's clock, which all servers share. */
export const NOW = sql<string>`now()`;

export function secondsFromNow(seconds: number): RawBuilder<string> {
  return sql`now() + make_interval(secs => ${seconds})`;
}

export function daysFromNow(days: number): RawBuilder<string> {
  return secondsFromNow(days * 86_400);
}

export function isAnyOf(column: string, values: readonly string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(${values})`;
}

/** Makes transactions with the same key take turns, also where there is no row to lock yet. */
export async function takeTurn(trx: Database, ...key: string[]): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key.join('/')}, 0))`.execute(trx);
}
