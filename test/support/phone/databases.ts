import { rmSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import type { Databases, SqlValue } from '@/device/databases';

export function createDatabases(folder: string): Databases {
  return {
    async open(name) {
      const db = new Sqlite(join(folder, name));
      return {
        exec: async sql => void db.exec(sql),
        run: async (sql, values) => void db.prepare(sql).run(...values),
        all: async <Row>(sql: string, values: SqlValue[]) =>
          db.prepare(sql).all(...values) as Row[],
        close: async () => void db.close(),
      };
    },
    remove: async name => rmSync(join(folder, name)),
  };
}
