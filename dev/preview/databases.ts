import type initSqlite from '@sqlite.org/sqlite-wasm';

import type { Databases, SqlValue } from '@/device/databases';

const SQLITE_URL = '/sqlite/index.mjs';

/** SQLite in memory. After a reload the app fetches and indexes its booklets' text again. */
export const databases: Databases = {
  async open() {
    const library: { default: typeof initSqlite } = await import(/* @metro-ignore */ SQLITE_URL);
    const db = new (await library.default()).oo1.DB(':memory:');
    const all = async <Row>(sql: string, values: SqlValue[]): Promise<Row[]> =>
      db.selectObjects(sql, values.length > 0 ? values : undefined) as Row[];
    return {
      all,
      exec: async sql => void db.exec(sql),
      run: async (sql, values) => void (await all(sql, values)),
      close: async () => db.close(),
    };
  },
  // Closing has already let go of the memory.
  remove: async () => {},
};
