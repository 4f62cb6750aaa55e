import type { FastifyBaseLogger } from 'fastify';

import type { FindSignIn } from './auth/access-tokens';
import type { BookletParser } from './booklet-parser/booklet-parser';
import type { Database } from './database/connection';
import type { Parts } from './parts';
import type { Settings } from './settings';

/** What routes and jobs work with. */
export interface Context extends Parts {
  settings: Settings;
  db: Database;
  findSignIn: FindSignIn;
  bookletParser: BookletParser;
  log: FastifyBaseLogger;
}
