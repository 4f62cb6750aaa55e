import { z } from 'zod';

import { MAX_GRADE, MAX_STAFF_TEXT_LENGTH, MIN_GRADE } from '../limits';
import { findTextProblem } from '../rules/text';

import { Count, Id, orNull, StorableString, Timestamp, Title } from './common';

const AssessmentStatus = z.enum(['open', 'submitted', 'graded']);

const Grade = z
  .number('must be a number from 1.0 to 6.0')
  .min(MIN_GRADE)
  .max(MAX_GRADE)
  .multipleOf(0.01, 'must have at most two decimal places');

/** Back offices send an empty comment as often as none. */
const Comment = StorableString.trim().refine(
  text => findTextProblem(text, MAX_STAFF_TEXT_LENGTH) !== 'too-long',
  `must have at most ${MAX_STAFF_TEXT_LENGTH} characters`
);

const fields = {
  courseId: Id,
  studentId: Id,
  title: Title,
  submittedAt: orNull(Timestamp),
  status: AssessmentStatus,
  grade: orNull(Grade),
  points: orNull(Count),
  maxPoints: orNull(Count),
  comment: orNull(Comment),
  gradedAt: orNull(Timestamp),
};

/** Strict, because a misspelt `grade` would otherwise count as left out and wipe the result. */
export const AssessmentInput = z
  .strictObject({ id: Id.optional(), ...fields })
  .refine(({ points, maxPoints }) => points === null || maxPoints === null || points <= maxPoints, {
    path: ['points'],
    error: 'must not exceed maxPoints',
  });
export type AssessmentInput = z.infer<typeof AssessmentInput>;

export const Assessment = z.object({ id: Id, ...fields });
export type Assessment = z.infer<typeof Assessment>;
