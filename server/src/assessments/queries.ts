import type { Assessment } from '@fernleaf/contract';

import type { Database } from '../database/connection';

export function listAssessments(db: Database, studentId: string): Promise<Assessment[]> {
  return db
    .selectFrom('assessments')
    .selectAll()
    .where('studentId', '=', studentId)
    .orderBy('submittedAt')
    .orderBy('id')
    .execute();
}
