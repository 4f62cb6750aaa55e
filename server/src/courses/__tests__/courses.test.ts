import { beforeEach, expect, test } from 'vitest';

import { sharedCampus } from '../../../../test/support/shared-campus';

const campus = sharedCampus();
let student, course;

beforeEach(async () => {
  student = await campus.newStudent();
  course = await campus.staff.addCourse(student);
});

test('a course comes with its tutor and its start day as given', async () => {
  expect(await student.items('/courses')).toMatchObject([
    { title: 'Anatomy', tutorName: 'Dr Marsh', startDate: '2027-03-01' },
  ]);
});

test("progress counts only the student's own assessments", async () => {
  await campus.staff.assess(student, course);
  await campus.staff.assess(student, course, { status: 'open' });
  await campus.staff.assess(await campus.staff.addStudent(), course);
  expect(await student.items('/courses')).toMatchObject([{ progressPercent: 50 }]);
});

test('modules come in their order', async () => {
  await campus.staff.put('/modules/intro', { courseId: course.id, order: 0, title: 'Start here' });
  expect(await student.items(`/courses/${course.id}/modules`)).toMatchObject([
    { title: 'Start here' },
    { title: 'Circulation' },
  ]);
});

test('Unit 2 comes before Unit 10', async () => {
  await campus.staff.publish(course, { title: 'Unit 10' });
  await campus.staff.publish(course, { title: 'Unit 2' });
  const [module] = await student.items(`/courses/${course.id}/modules`);
  expect(module.booklets).toMatchObject([{ title: 'Unit 2' }, { title: 'Unit 10' }]);
});

test.each(['paused', 'cancelled'])(
  'a %s enrolment hides all material and says why',
  async status => {
    const { id } = await campus.staff.publish(course);
    await campus.staff.enrol(student, course, status);
    const paths = [
      `/courses/${course.id}/modules`,
      `/courses/${course.id}/assistant`,
      `/booklets/${id}/files/pdf`,
      `/booklets/${id}/text/pdf`,
    ];
    for (const path of paths)
      expect((await student.get(path)).body.code).toBe(`enrolment-${status}`);
  }
);

test('a completed course stays readable', async () => {
  await campus.staff.enrol(student, course, 'completed');
  expect((await student.get(`/courses/${course.id}/modules`)).status).toBe(200);
});

test('an id may hold slashes, spaces and umlauts', async () => {
  const odd = await campus.staff.addCourse(student, { id: 'WS 26/27 Prüfung?' });
  expect(await student.items(`/courses/${encodeURIComponent(odd.id)}/modules`)).toHaveLength(1);
});

test('an unchanged list is answered with no body', async () => {
  const { headers } = await student.get('/courses');
  expect(await student.get('/courses', { 'if-none-match': headers.get('etag') })).toMatchObject({
    status: 304,
    body: '',
  });
});
