import { isDeepStrictEqual } from 'node:util';

import type { Assessment } from '@fernleaf/contract';

import type { Database } from '../database/connection';
import { takeTurn } from '../database/expressions';
import { saveRecord } from '../database/records';
import { conflict } from '../http/refusals';
import { announce } from '../live/notices';
import { pushToStudent } from '../push/queueing';

/** A result that staff have not released is not even stored, so nothing can leak it. */
function releasedPart(assessment: Assessment): Assessment {
  if (assessment.status === 'graded') return assessment;
  return { ...assessment, grade: null, points: null, comment: null, gradedAt: null };
}

function isNewResult(before: Assessment | undefined, after: Assessment): boolean {
  if (after.status !== 'graded') return false;
  return (
    before?.status !== 'graded' || before.grade !== after.grade || before.points !== after.points
  );
}

function announceChange(trx: Database, { id, studentId, courseId }: Assessment): Promise<void> {
  return announce(trx, studentId, { type: 'grade.changed', assessmentId: id, courseId });
}

export function saveAssessment(db: Database, input: Assessment): Promise<Assessment> {
  return db.transaction().execute(async trx => {
    await takeTurn(trx, 'assessment', input.id);
    const before = await trx
      .selectFrom('assessments')
      .selectAll()
      .where('id', '=', input.id)
      .executeTakeFirst();
    if (before && before.studentId !== input.studentId) {
      throw conflict('studentId', 'an assessment cannot move to another student');
    }

    const gradedAt = input.gradedAt ?? before?.gradedAt ?? new Date().toISOString();
    const after = releasedPart({ ...input, gradedAt });
    if (isDeepStrictEqual(before, after)) return after;

    await saveRecord(trx, 'assessments', after);
    await announceChange(trx, after);
    if (isNewResult(before, after))
      await pushToStudent(trx, after.studentId, { kind: 'grade', id: after.id });
    return after;
  });
}

export function deleteAssessment(db: Database, id: string): Promise<void> {
  return db.transaction().execute(async trx => {
    const deleted = await trx
      .deleteFrom('assessments')
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst();
    if (deleted) await announceChange(trx, deleted);
  });
}
