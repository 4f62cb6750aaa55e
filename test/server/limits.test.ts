import { MB } from '@fernleaf/contract';
import { expect, test } from 'vitest';

import { createClient } from '../support/client';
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

test.each([
  ['ADDRESS_CALLS_PER_MINUTE', '/auth/config'],
  ['INSTITUTION_CALLS_PER_MINUTE', '/back-office/threads'],
])('%s limits %s', async (setting, path) => {
  const { url, settings } = await campus.addServer({ [setting]: '1' });
  const client = createClient(url, settings.BACK_OFFICE_KEY);
  expect([(await client.get(path)).status, (await client.get(path)).status]).toEqual([200, 429]);
});

test('a body over 1 MB is refused', async () => {
  expect((await campus.backOffice.put('/tutors/a', { displayName: 'a'.repeat(MB) })).status).toBe(
    413
  );
});
