import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { PNG } from '../../../../test/support/files';
import { jobsDone, sharedCampus } from '../../../../test/support/shared-campus';

const campus = sharedCampus();

test('changing one setting leaves the others as they are', async () => {
  const student = await campus.newStudent();
  await student.patch('/me/settings', { notifyNews: false });
  expect((await student.get('/me')).body).toMatchObject({
    notifyNews: false,
    notifyMail: true,
    quietHours: null,
  });
});

test('two students cannot share one account', async () => {
  const { authId } = await campus.staff.addStudent();
  await expect(campus.staff.addStudent({ authId })).rejects.toThrow('409 authId');
});

test('saving a student again keeps them signed in', async () => {
  const student = await campus.newStudent();
  await campus.staff.addStudent({
    id: student.id,
    authId: student.authId,
    displayName: 'Mara Berg',
  });
  expect((await student.get('/me')).body.displayName).toBe('Mara Berg');
});

test('giving a student another account signs the old one out', async () => {
  const student = await campus.newStudent();
  await campus.staff.addStudent({ id: student.id, authId: randomUUID() });
  expect((await student.get('/me')).status).toBe(401);
});

test('a student registered again after erasure has nothing of before', async () => {
  const student = await campus.newStudent();
  await campus.staff.assess(student, await campus.staff.addCourse(student));
  await campus.staff.writeTo(student);

  await campus.staff.delete(`/students/${student.id}`);

  const again = await campus.signIn(await campus.staff.addStudent({ id: student.id }));
  expect(await Promise.all(['/courses', '/assessments', '/threads'].map(again.items))).toEqual([
    [],
    [],
    [],
  ]);
});

test('erasing a student removes their attachments from the file store', async () => {
  const student = await campus.newStudent();
  const thread = await campus.staff.writeTo(student);
  const { body: attachment } = await student.upload('/attachments', 'scan.png', PNG);
  await student.post(`/threads/${thread.id}/messages`, {
    id: randomUUID(),
    body: 'Here.',
    attachment,
  });

  await campus.staff.delete(`/students/${student.id}`);
  await jobsDone(campus);

  expect(await readdir(campus.settings.FILES_DIR)).toEqual([]);
});
