import { randomUUID } from 'node:crypto';

import { shiftClockTime } from '@fernleaf/contract';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { startFaultProxy } from '../../../../test/support/fault-proxy';
import { jobsDone, sharedCampus } from '../../../../test/support/shared-campus';

const relay = await startFaultProxy();
const campus = sharedCampus(() => ({ environment: { PUSH_RELAY_URL: `${relay.url}/relay` } }));
let student, course, token;

beforeEach(async () => {
  relay.target = campus.institution.url;
  student = await campus.newStudent();
  course = await campus.staff.addCourse(student);
  token = randomUUID();
  await register(student, { token });
});
afterAll(relay.stop);

const register = (holder, fields) => holder.post('/me/push-tokens', { platform: 'ios', ...fields });
const grade = fields => campus.staff.assess(student, course, { grade: 2.3, ...fields });

async function pushesTo(wanted = token) {
  await jobsDone(campus);
  return campus.institution.pushes.filter(({ tokens }) => tokens.includes(wanted));
}

function quietNow() {
  const now = new Date().toISOString().slice(11, 16);
  return { start: shiftClockTime(now, -60), end: shiftClockTime(now, 60), timeZone: 'UTC' };
}

test('a grade push names the course', async () => {
  const { id } = await grade();
  expect(await pushesTo()).toMatchObject([
    { title: 'New grade', message: 'Anatomy', data: { body: { kind: 'grade', id } } },
  ]);
});

test('a mail push names the sender', async () => {
  await campus.staff.writeTo(student, { counterpart: 'tutor', courseId: course.id });
  expect(await pushesTo()).toMatchObject([
    { title: 'New campus mail', message: 'Your tutor · Anatomy' },
  ]);
});

test("no push holds a grade or a mail's text", async () => {
  await grade({ grade: 5.67 });
  await campus.staff.writeTo(student, { subject: 'Private', bodies: ['Private'] });
  const pushes = await pushesTo();
  expect(pushes).toHaveLength(2);
  expect(JSON.stringify(pushes)).not.toMatch(/5\.67|Private/);
});

test("a push is worded in the phone's language", async () => {
  await register(student, { token, language: 'de' });
  await grade();
  expect(await pushesTo()).toMatchObject([{ title: 'Neue Bewertung' }]);
});

test.each([
  ['ios', 'app.fernleaf.campus'],
  ['android', undefined],
])('a push to %s has the topic %s', async (platform, topic) => {
  await register(student, { token, platform });
  await grade();
  expect((await pushesTo()).map(push => push.topic)).toEqual([topic]);
});

test('a grade saved several times at once is pushed once', async () => {
  const id = randomUUID();
  await Promise.all([grade({ id }), grade({ id }), grade({ id })]);
  expect(await pushesTo()).toHaveLength(1);
});

test('a repeated staff message is pushed once', async () => {
  const thread = await campus.staff.writeTo(student, { bodies: [] });
  await campus.staff.reply(thread, 'Hello', { id: 'first' });
  await campus.staff.reply(thread, 'Hello', { id: 'first' });
  expect(await pushesTo()).toHaveLength(1);
});

test('edited news is not pushed again', async () => {
  const news = await campus.staff.postNews();
  await jobsDone(campus);
  await campus.staff.postNews({ ...news, title: 'Library hours, corrected' });
  expect(await pushesTo()).toHaveLength(1);
});

test('a corrected grade is pushed again', async () => {
  const { id } = await grade();
  await grade({ id, grade: 2.0 });
  expect(await pushesTo()).toHaveLength(2);
});

test.each([
  ['notifyGrades', ['mail', 'news']],
  ['notifyMail', ['grade', 'news']],
  ['notifyNews', ['grade', 'mail']],
])('with %s off, only %j are pushed', async (toggle, kinds) => {
  await student.patch('/me/settings', { [toggle]: false });
  await Promise.all([grade(), campus.staff.writeTo(student), campus.staff.postNews()]);
  expect((await pushesTo()).map(push => push.data.body.kind).sort()).toEqual(kinds);
});

test('a token ends with its sign-in', async () => {
  await student.post('/auth/logout', { refreshToken: student.refreshToken });
  await grade();
  expect(await pushesTo()).toEqual([]);
});

test('a phone handed to another student gets no more pushes for the first', async () => {
  await register(await campus.newStudent(), { token });
  await grade();
  expect(await pushesTo()).toEqual([]);
});

test('a dead token is dropped', async () => {
  await register(student, { token: `uninstalled-${token}` });
  await grade();
  await jobsDone(campus);
  await grade();
  expect(await pushesTo(`uninstalled-${token}`)).toHaveLength(1);
});

test.each(['unreachable', 'refusal'])(
  'a relay that is down (%s) delays a push and does not lose it',
  async fault => {
    relay.fail(/push/, fault, 3);
    await grade();
    await expect.poll(pushesTo).toHaveLength(1);
  }
);

test('a push waits out quiet hours', async () => {
  await student.patch('/me/settings', { quietHours: quietNow() });
  await grade();
  expect(await pushesTo()).toEqual([]);

  await student.patch('/me/settings', { quietHours: null });
  await expect.poll(pushesTo).toHaveLength(1);
});
