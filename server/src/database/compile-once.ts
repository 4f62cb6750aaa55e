import { type Compilable, type CompiledQuery, type RawBuilder, sql } from 'kysely';

import type { Database } from './connection';

type Placeholders<Values> = { [Index in keyof Values]: RawBuilder<Values[Index]> };

/**
 * For the busiest reads, where building the SQL anew costs as much as running it. `build` gets a
 * placeholder for each value, and has to write any constant with `sql.lit`.
 */
export function compileOnce<Values extends unknown[], Row>(
  build: (db: Database, ...values: Placeholders<Values>) => Compilable<Row>
): (db: Database, ...values: Values) => Promise<Row[]> {
  const placeholders = Array.from({ length: build.length - 1 }, (_, index) =>
    sql.raw(`$${index + 1}`)
  );
  let query: CompiledQuery<Row> | undefined;
  return async (db, ...parameters) => {
    query ??= build(db, ...(placeholders as Placeholders<Values>)).compile();
    if (query.parameters.length > 0) throw new Error('Write constants with sql.lit');
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
