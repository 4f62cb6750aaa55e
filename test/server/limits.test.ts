import { MB } from '@fernleaf/contract';
import { expect, test } from 'vitest';

import { sharedCampus } from '../support/shared-campus';

const campus = sharedCampus(() => ({ environment: { STUDENT_CALLS_PER_MINUTE: '5' } }));

async function exhaustedStudent() {
  const student = await campus.newStudent();
  for (let call = 0; call < 5; call++) await student.get('/me');
  return student;
}

test('a student past the rate limit is told when to try again', async () => {
  const { status, headers } = await (await exhaustedStudent()).get('/courses');
  expect([status, headers.has('retry-after')]).toEqual([429, true]);
});

test('students who share an address do not share a limit', async () => {
  await exhaustedStudent();
  expect((await (await campus.newStudent()).get('/me')).status).toBe(200);
});

test('the assistant never answers 429 for the rate limit', async () => {
  const student = await exhaustedStudent();
  const course = await campus.staff.addCourse(student);
  expect((await student.post(`/courses/${course.id}/assistant`, { text: 'Why?' })).status).toBe(
    200
  );
});

test('a body over 1 MB is refused', async () => {
  expect((await campus.backOffice.put('/tutors/a', { displayName: 'a'.repeat(MB) })).status).toBe(
    413
  );
});
