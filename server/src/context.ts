import type { FastifyBaseLogger } from 'fastify';

import type { BookletParser } from './booklet-parser/booklet-parser';
import type { Database } from './database/connection';
import type { Parts } from './parts';
import type { Settings } from './settings';

/** What routes and jobs work with. */
export interface Context extends Parts {
  settings: Settings;
  db: Database;
  bookletParser: BookletParser;
  log: FastifyBaseLogger;
}
