import { Logger, runMigrations } from 'graphile-worker';
import { Kysely, type Migration, Migrator, PostgresDialect } from 'kysely';

import { StartupError } from '../startup-error';

import * as people from './migrations/001-people';
import * as courses from './migrations/002-courses';
import * as mail from './migrations/003-mail';
import * as editorial from './migrations/004-editorial';
import * as study from './migrations/005-study';
import { connectOrExplain, createPool } from './pool';

/** A released migration never changes: add the next one. */
const MIGRATIONS: Record<string, Migration> = {
  '001-people': people,
  '002-courses': courses,
  '003-mail': mail,
  '004-editorial': editorial,
  '005-study': study,
};

export async function migrate(url: string): Promise<void> {
  const pool = createPool({ connectionString: url });
  const lockHolder = await connectOrExplain(pool);
  try {
    const { rows } = await lockHolder.query('show server_encoding');
    if (rows[0].server_encoding !== 'UTF8')
      throw new StartupError('The database must be encoded as UTF-8.');

    // Servers that start together take turns. The lock ends with the connection.
    await lockHolder.query(`select pg_advisory_lock(hashtext('fernleaf migrations'))`);
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
    const migrator = new Migrator({
      db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
      provider: { getMigrations: async () => MIGRATIONS },
    });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  } finally {
    lockHolder.release();
    await pool.end();
  }
}
