import type { Page } from '@fernleaf/contract';
import { Id, Timestamp } from '@fernleaf/contract/schemas';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';

import { invalid } from './refusals';

const TimeCursor = z.tuple([Timestamp, Id]);
const PositionCursor = z.int().min(0);
type Cursor = z.infer<typeof TimeCursor> | z.infer<typeof PositionCursor>;

function readCursor<T>(schema: z.ZodType<T>, cursor: string): T {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'must be the nextCursor of an earlier reply');
  }
}

/** The rows past the cursor, in a list ordered by a time and then by id, newest first. */
export function olderThan(timeColumn: string, cursor: string | undefined): RawBuilder<boolean> {
  if (!cursor) return sql`true`;
  const [time, id] = readCursor(TimeCursor, cursor);
  return sql`(${sql.ref(timeColumn)}, id) < (${time}, ${id})`;
}

/** The rows past the cursor, in a list ordered by `position`, newest first. */
export function positionedBefore(cursor: string | undefined): RawBuilder<boolean> {
  return cursor ? sql`position < ${readCursor(PositionCursor, cursor)}::bigint` : sql`true`;
}

/** Query `size + 1` rows: the extra one tells that there is a further page. */
export function toPage<Row>(rows: Row[], size: number, cursorOf: (row: Row) => Cursor): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    nextCursor: last ? Buffer.from(JSON.stringify(cursorOf(last))).toString('base64url') : null,
  };
}
