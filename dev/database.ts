import { userInfo } from 'node:os';

import pg from 'pg';

import { connectOrExplain, createPool } from '../server/src/database/pool';
import { codeOf } from '../server/src/error-code';
import { StartupError } from '../server/src/startup-error';

const ALREADY_EXISTS = '42P04';
const NOT_PERMITTED = '42501';

/** Only a way in: development and tests keep their data in databases of their own beside it. */
const ADMIN_URL =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/postgres`;

async function administer(statement: string): Promise<void> {
  const pool = createPool({ connectionString: ADMIN_URL });
  const client = await connectOrExplain(pool);
  try {
    await client.query(statement);
  } finally {
    client.release();
    await pool.end();
  }
}

export function requireDatabaseServer(): Promise<void> {
  return administer('select 1');
}

/** Resolves with the database's address. */
export async function ensureDatabase(name: string): Promise<string> {
  await administer(
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`
  ).catch(error => {
    if (codeOf(error) === NOT_PERMITTED) {
      throw new StartupError(
        'The user in DATABASE_URL needs the right to create databases (CREATEDB).'
      );
    }
    if (codeOf(error) !== ALREADY_EXISTS) throw error;
  });
  const url = new URL(ADMIN_URL);
  url.pathname = `/${name}`;
  return url.href;
}

export function dropDatabase(name: string): Promise<void> {
  const drop = `drop database if exists ${pg.escapeIdentifier(name)}`;
  // An ordinary user may not force out an autovacuum worker, which a plain drop asks to leave.
  return administer(`${drop} with (force)`).catch(() => administer(drop));
}
