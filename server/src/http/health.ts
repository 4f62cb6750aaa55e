import { sql } from 'kysely';
import { z } from 'zod';

import type { Context } from '../context';

import type { App } from './app';

const Health = z.object({ status: z.string() });

export function healthRoutes(app: App, { db }: Context): void {
  app.get(
    '/health',
    {
      schema: { summary: 'Whether the server can reach its database', response: { 200: Health } },
      config: { rateLimit: false },
    },
    async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    }
  );
}
