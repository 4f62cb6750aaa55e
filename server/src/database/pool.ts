import pg from 'pg';

import { codeOf } from '../error-code';
import { StartupError } from '../startup-error';

export const CONNECT_TIMEOUT_MS = 5_000;

/** After a failover, a connection can go silent without ever failing, and would be held for good. */
function endOverdueConnections(pool: pg.Pool, limitMs: number): void {
  const deadlines = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', client => {
    const isListening = (): boolean => client.listenerCount('notification') > 0;
    deadlines.set(client, setTimeout(() => isListening() || client.end(), limitMs).unref());
  });
  pool.on('release', (_error, client) => clearTimeout(deadlines.get(client)));
}

/** `limitMs` bounds how long a query or transaction may hold its connection. */
export function createPool(config: pg.PoolConfig, limitMs?: number): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    ...config,
  });
  // A cut connection fails its own query and leaves the pool. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  if (limitMs) endOverdueConnections(pool, limitMs);
  return pool;
}

export async function connectOrExplain(pool: pg.Pool): Promise<pg.PoolClient> {
  try {
    return await pool.connect();
  } catch (error) {
    const reason = (error instanceof Error && error.message) || codeOf(error);
    throw new StartupError(
      `Cannot reach the PostgreSQL database (${reason}); start it, or set DATABASE_URL to postgres://user:password@host:5432/database.`
    );
  }
}
