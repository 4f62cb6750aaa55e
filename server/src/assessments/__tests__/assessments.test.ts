import { beforeEach, expect, test } from 'vitest';

import { sharedCampus } from '../../../../test/support/shared-campus';

const campus = sharedCampus();
let student, course;

beforeEach(async () => {
  student = await campus.newStudent();
  course = await campus.staff.addCourse(student);
});

const assess = fields => campus.staff.assess(student, course, fields);

test('a result stays hidden until its status is graded', async () => {
  await assess({ status: 'submitted', grade: 2, points: 8, maxPoints: 10, comment: 'Draft' });
  expect(await student.items('/assessments')).toMatchObject([
    { grade: null, points: null, comment: null },
  ]);
});

test('grades stay visible after the enrolment is cancelled', async () => {
  await assess({ grade: 2.3 });
  await campus.staff.enrol(student, course, 'cancelled');
  expect(await student.items('/assessments')).toMatchObject([{ grade: 2.3 }]);
});

test('a time in any zone is the same instant in UTC', async () => {
  await assess({ submittedAt: '2027-03-01T10:30:00+01:00' });
  expect(await student.items('/assessments')).toMatchObject([
    { submittedAt: '2027-03-01T09:30:00.000Z' },
  ]);
});

test.each([
  ['grade', { grade: 0.9 }],
  ['grade', { grade: 6.1 }],
  ['grade', { grade: '2,3' }],
  ['points', { points: 11, maxPoints: 10 }],
  ['studentId', { studentId: 'nobody' }],
  ['courseId', { courseId: 'nothing' }],
  ['submittedAt', { submittedAt: '2027-02-30T10:00:00Z' }],
])('a bad %s is refused by name and changes nothing: %j', async (field, fields) => {
  await expect(assess(fields)).rejects.toThrow(`400 ${field}`);
  expect(await student.items('/assessments')).toEqual([]);
});

test('a misspelt field is refused, and does not wipe the grade', async () => {
  const { id } = await assess({ grade: 2 });
  await expect(assess({ id, Grade: 2 })).rejects.toThrow(/400 .*Grade/);
  expect(await student.items('/assessments')).toMatchObject([{ grade: 2 }]);
});

test('an assessment never changes its student', async () => {
  const { id } = await assess({ grade: 2 });
  const other = await campus.staff.addStudent();
  await expect(assess({ id, studentId: other.id })).rejects.toThrow('409 studentId');
});
