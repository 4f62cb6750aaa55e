import { expect, onTestFinished, test } from 'vitest';

import { sharedCampus } from '../../../../test/support/shared-campus';
import { createPool } from '../pool';

const campus = sharedCampus();

test('a connection that stays silent is given up, and the pool goes on', async () => {
  const pool = createPool({ connectionString: campus.settings.DATABASE_URL, max: 1 }, 1_000);
  onTestFinished(() => pool.end());
  await expect(pool.query('select pg_sleep(60)')).rejects.toThrow('Connection terminated');
  expect((await pool.query('select 1')).rowCount).toBe(1);
});
