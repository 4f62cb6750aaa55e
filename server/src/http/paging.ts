import type { Page } from '@fernleaf/contract';
import { Id, Timestamp } from '@fernleaf/contract/schemas';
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

/** For a list ordered by a time and then by id, newest first: the row at which to go on. */
export function readTimeCursor(cursor: string | undefined): [time: string, id: string] {
  return cursor ? readCursor(TimeCursor, cursor) : ['infinity', ''];
}

/** For a list ordered by `position`, newest first. */
export function readPositionCursor(cursor: string | undefined): number {
  return cursor ? readCursor(PositionCursor, cursor) : Number.MAX_SAFE_INTEGER;
}

/** Query `size + 1` rows: the extra one tells that there is a further page. */
export function toPage<Row>(rows: Row[], size: number, cursorOf: (row: Row) => Cursor): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    nextCursor: last ? Buffer.from(JSON.stringify(cursorOf(last))).toString('base64url') : null,
  };
}
