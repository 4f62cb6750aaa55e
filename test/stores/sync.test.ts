import { afterEach, beforeEach, expect, test } from 'vitest';

import { assessments, courses, modulesOf } from '@/services/courses.service';
import { readReceipt } from '@/services/mail.service';

import { startHeadlessApp } from '../support/headless-app';
import { sharedCampus } from '../support/shared-campus';

const campus = sharedCampus();
let app;

beforeEach(async () => {
  app = await startHeadlessApp(campus);
  await expect.poll(() => app.scope().live.isConnected()).toBe(true);
  await expect.poll(() => app.phone.connection.requests).toContain('GET /faq');
});
afterEach(() => app.stop());

const isOnline = () => app.scope().connection.store.getState().online;
const storedKey = () =>
  [...app.phone.device.storage.values.keys()].find(key => key.endsWith('/courses'));

test('a grade whose first read fails still arrives', async () => {
  const course = await campus.staff.addCourse(app.student);
  app.phone.connection.fail(/GET \/assessments/, 'refusal', 2);
  await campus.staff.assess(app.student, course, { grade: 2 });
  await expect.poll(() => app.scope().cache.get(assessments).items).toHaveLength(1);
});

test('a course that appears while the app is open has its modules fetched ahead', async () => {
  const course = await campus.staff.addCourse(app.student);
  await app.scope().cache.reload(courses);
  await expect.poll(() => app.scope().cache.get(modulesOf(course.id))?.items).toHaveLength(1);
});

test('one broken route does not make the app offline', async () => {
  app.phone.connection.fail(/GET \/courses/, 'unreachable');
  await app.scope().cache.reload(courses);
  expect(isOnline()).toBe(true);
});

test('a server that is down behind its proxy counts as offline', async () => {
  app.phone.connection.fail(/./, 'refusal');
  await expect.poll(() => app.scope().cache.reload(courses).then(isOnline)).toBe(false);
});

test('a change that keeps failing holds up no other', async () => {
  const threads = [
    await campus.staff.writeTo(app.student),
    await campus.staff.writeTo(app.student),
  ];
  app.phone.connection.fail(new RegExp(`${threads[0].id}/read`), 'refusal');
  for (const thread of threads) {
    await app
      .scope()
      .pending.add(readReceipt(thread.id, (await campus.staff.reply(thread, 'Hello')).id));
  }
  await expect
    .poll(() => app.scope().pending.records.all())
    .toMatchObject([{ path: `/threads/${threads[0].id}/read` }]);
});

test('a cache that gave way on a full phone is stored again, though nothing has changed', async () => {
  const { storage } = app.phone.device;
  const { capacity } = storage;
  storage.capacity = 0;
  await expect(app.scope().preferences.set('format', 'pdf')).rejects.toThrow();
  storage.capacity = capacity;
  await app.scope().cache.reload(courses);
  expect(storedKey()).toBeDefined();
});

test('a damaged cache does not lock the student out', async () => {
  await app.phone.device.storage.setItem(storedKey(), '{broken');
  await app.restart();
  expect(app.status()).toBe('signed-in');
});
