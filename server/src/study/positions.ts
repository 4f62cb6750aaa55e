import type { ReadingPosition } from '@fernleaf/contract';
import { sql } from 'kysely';

import type { Database } from '../database/connection';

export function listPositions(db: Database, studentId: string): Promise<ReadingPosition[]> {
  return db
    .selectFrom('positions')
    .select(['courseId', 'bookletId', 'place', 'progress', 'section', 'deviceId', 'updatedAt'])
    .where('studentId', '=', studentId)
    .orderBy('bookletId')
    .orderBy('format')
    .execute();
}

/** The position that was reached last stands, not the one that arrives last. */
export async function savePosition(
  db: Database,
  studentId: string,
  position: ReadingPosition
): Promise<void> {
  // A phone whose clock runs ahead must not outrank all later reading.
  const updatedAt = sql<string>`least(${position.updatedAt}, now())`;
  const row = { ...position, studentId, format: position.place.format, updatedAt };
  await db
    .insertInto('positions')
    .values(row)
    .onConflict(clash =>
      clash
        .columns(['studentId', 'bookletId', 'format'])
        .doUpdateSet(row)
        .where('positions.updatedAt', '<=', updatedAt)
    )
    .execute();
}
