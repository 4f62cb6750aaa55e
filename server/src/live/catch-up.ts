import type { Database } from '../database/connection';
import { isAnyOf } from '../database/expressions';

import type { Audience } from './audience';

/** A write is stamped before it commits, so one stamped just before a gap may fall into it. */
const COMMIT_MARGIN_MS = 10_000;

export async function closeEndedSignIns(db: Database, audience: Audience): Promise<void> {
  const connected = audience.signIns();
  const rows = await db
    .selectFrom('signIns')
    .select('id')
    .where(
      isAnyOf(
        'id',
        connected.map(({ signInId }) => signInId)
      )
    )
    .execute();
  const standing = new Set(rows.map(({ id }) => id));
  for (const { studentId, signInId } of connected) {
    if (!standing.has(signInId)) audience.deliver({ to: 'ended-sign-in', studentId, signInId });
  }
}

/** Tells only the students who had an event in the gap: all at once would swamp the server. */
export async function catchUp(db: Database, audience: Audience, gapStart: Date): Promise<void> {
  const since = new Date(gapStart.getTime() - COMMIT_MARGIN_MS).toISOString();
  await closeEndedSignIns(db, audience);

  const students = await db
    .selectFrom('students')
    .select('id')
    .where('lastEventAt', '>=', since)
    .execute();
  for (const { id } of students) {
    audience.deliver({ to: 'student', studentId: id, event: { type: 'resync' } });
  }

  const news = await db.selectFrom('news').select('id').where('announcedAt', '>=', since).execute();
  for (const { id } of news) {
    audience.deliver({ to: 'everyone', event: { type: 'news.published', newsId: id } });
  }
}
