import type { Assessment, List } from '@fernleaf/contract';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { compileOnce } from '../database/compile-once';
import type { Database } from '../database/connection';
import { isoTime } from '../database/expressions';

const selectAssessments = compileOnce<[string], List<Assessment>>((db, studentId) => {
  const assessments = db
    .selectFrom('assessments')
    .select(['id', 'courseId', 'studentId', 'title', isoTime('submittedAt'), 'status'])
    .select(['grade', 'points', 'maxPoints', 'comment', isoTime('gradedAt')])
    .where('studentId', '=', studentId)
    .orderBy('assessments.submittedAt')
    .orderBy('id');
  return db.selectNoFrom(jsonArrayFrom(assessments).as('items'));
});

export async function listAssessments(db: Database, studentId: string): Promise<Assessment[]> {
  const [list] = await selectAssessments(db, studentId);
  return list?.items ?? [];
}
