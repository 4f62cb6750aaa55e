import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { sharedCampus } from '../../../../test/support/shared-campus';

const campus = sharedCampus();
let student, spot, noteId;

beforeEach(async () => {
  student = await campus.newStudent();
  const course = await campus.staff.addCourse(student);
  const booklet = await campus.staff.publish(course);
  spot = {
    courseId: course.id,
    bookletId: booklet.id,
    place: { format: 'pdf', page: 1 },
    progress: 0,
    updatedAt: '2026-01-01T10:00:00Z',
  };
  noteId = randomUUID();
});

async function write(text, basedOn = [], revision = randomUUID()) {
  await student.put(`/notes/${noteId}`, {
    ...spot,
    bookletTitle: 'The heart',
    bookletVersion: 1,
    text,
    revision,
    basedOn,
  });
  return revision;
}

const texts = async () =>
  (await student.items(`/courses/${spot.courseId}/notes`)).map(({ text }) => text).sort();
const readTo = (page, updatedAt) =>
  student.put('/positions', {
    ...spot,
    place: { format: 'pdf', page },
    deviceId: randomUUID(),
    updatedAt,
  });

test('a position that arrives late does not replace a newer one', async () => {
  await readTo(40, '2026-01-02T10:00:00Z');
  await readTo(12, '2026-01-01T10:00:00Z');
  expect(await student.items('/positions')).toMatchObject([{ place: { page: 40 } }]);
});

test('an edit replaces the revision that it is based on', async () => {
  await write('Second', [await write('First')]);
  expect(await texts()).toEqual(['Second']);
});

test('a note edited on two devices becomes two notes', async () => {
  const original = await write('Original');
  await write('Phone', [original]);
  await write('Tablet', [original]);
  expect(await texts()).toEqual(['Phone', 'Tablet']);
});

test('a device that edits on, unaware of the conflict, changes its own copy', async () => {
  const original = await write('Original');
  await write('Phone', [original]);
  await write('Tablet again', [original, await write('Tablet', [original])]);
  expect(await texts()).toEqual(['Phone', 'Tablet again']);
});

test('an edit that arrives again after a later one changes nothing', async () => {
  const first = await write('First');
  await write('Second', [first]);
  await write('First', [], first);
  expect(await texts()).toEqual(['Second']);
});

test('a note that was edited elsewhere survives its removal', async () => {
  const original = await write('Original');
  await write('Edited', [original]);
  await student.post('/note-removals', { basedOn: [original] });
  expect(await texts()).toEqual(['Edited']);
});

test('notes outlast their booklet', async () => {
  await write('Keep me');
  await campus.staff.delete(`/booklets/${spot.bookletId}`);
  expect(await texts()).toEqual(['Keep me']);
});
