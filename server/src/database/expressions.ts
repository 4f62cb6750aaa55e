import { type AliasedRawBuilder, type RawBuilder, sql } from 'kysely';

import type { Database } from './connection';

/** The database's clock, which all servers share. */
export const NOW = sql<string>`now()`;

export function secondsFromNow(seconds: number): RawBuilder<string> {
  return sql`now() + make_interval(secs => ${seconds})`;
}

export function daysFromNow(days: number): RawBuilder<string> {
  return secondsFromNow(days * 86_400);
}

/** A time as the API writes it, for rows that PostgreSQL itself turns into JSON. */
export function isoTime<Column extends string>(column: Column): AliasedRawBuilder<string, Column> {
  return sql<string>`to_char(${sql.ref(column)}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`.as(column);
}

export function isAnyOf(column: string, values: readonly string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(${values})`;
}

/** Makes transactions with the same key take turns, also where there is no row to lock yet. */
export async function takeTurn(trx: Database, ...key: string[]): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key.join('/')}, 0))`.execute(trx);
}
